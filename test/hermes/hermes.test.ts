/** Phones run Hermes, whose dates, regular expressions and built-ins differ from Node's and Chromium's. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PROBES = [
  "clocks",
  "solarTerms",
  "schools",
  "lunarDates",
  "charts",
  "booking",
  "typing",
  "towns",
  "fixes",
  "storage",
  "backups",
];

const HOST = `${process.platform}-${process.arch}`;
const BINARY = {
  "linux-x64": "linux64-bin/hermes",
  "darwin-x64": "osx-bin/hermes",
  "darwin-arm64": "osx-bin/hermes",
  "win32-x64": "win64-bin/hermes.exe",
}[HOST];

const run = (program, ...args) => execFileSync(program, args, { encoding: "utf8", maxBuffer: 2 ** 28 });

/** Engines may round a sine differently in its last bit. */
const coarsely = (_, value) =>
  typeof value === "number" && !Number.isInteger(value) ? Number(value.toPrecision(12)) : value;

const resultsOf = (output) =>
  Object.fromEntries(
    output
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line, coarsely)),
  );

if (!BINARY)
  console.warn(`The comparison with Hermes is skipped: hermes-engine-cli has no binary for ${HOST}.`);

(BINARY ? describe : describe.skip)("Hermes gives Node's results", () => {
  let onNode, onHermes;

  beforeAll(() => {
    const folder = mkdtempSync(join(tmpdir(), "hermes-"));
    const script = join(folder, "probes.js");
    try {
      writeFileSync(script, run(process.execPath, require.resolve("./bundle")));
      onNode = resultsOf(run(process.execPath, script));
      onHermes = resultsOf(run(require.resolve(`hermes-engine-cli/${BINARY}`), "-w", script));
    } finally {
      rmSync(folder, { recursive: true });
    }
  });

  test("from every probe", () => {
    expect(Object.keys(onHermes).sort()).toEqual([...PROBES].sort());
  });

  test.each(PROBES)("for %s", (name) => {
    // A probe that threw gives its error's text.
    for (const results of [onNode[name], onHermes[name]]) expect(results).toEqual(expect.any(Array));
    expect(new Set(onNode[name].map((result) => JSON.stringify(result))).size).toBeGreaterThan(4);
    expect(onHermes[name]).toHaveLength(onNode[name].length);
    onNode[name].forEach((result, index) => expect(onHermes[name][index]).toEqual(result));
  });
});

import { execFileSync } from "node:child_process";

// In a process of its own, because Babel is several times slower in Jest's sandbox.
const COMPILE = `
  const { transformFileSync } = require("@babel/core");
  const events = [];
  for (const file of require("node:fs").readdirSync("src", { recursive: true })) {
    if (!/\\.tsx?$/.test(file) || /__tests__|^lib.core/.test(file)) continue;
    const logEvent = (_, { kind, fnLoc, detail, reason, data }) =>
      events.push({ kind, text: file + ":" + fnLoc?.start.line + " " + (detail?.reason ?? reason ?? data) });
    transformFileSync("src/" + file, {
      configFile: false,
      code: false,
      parserOpts: { plugins: file.endsWith("x") ? ["typescript", "jsx"] : ["typescript"] },
      plugins: [["babel-plugin-react-compiler", { logger: { logEvent } }]],
    });
  }
  console.log(JSON.stringify(events));
`;

test("React Compiler compiles every component and hook", () => {
  const events = JSON.parse(execFileSync(process.execPath, ["-e", COMPILE], { encoding: "utf8" }));
  expect(events.filter(({ kind }) => kind !== "CompileSuccess").map(({ text }) => text)).toEqual([]);
  expect(events.length).toBeGreaterThan(200);
});

import { range } from "../../arithmetic";
import { pillarHanzi } from "../../calendar/sexagenary";
import { seasonalQi } from "../seasonalQi";

const at = (time: string) => seasonalQi(Date.parse(time));
const inYear = (year: number) => seasonalQi(Date.UTC(year, 6, 1));
const dayInChina = ({ startMs }: { startMs: number }) =>
  new Date(startMs + 8 * 3_600_000).toISOString().slice(5, 10);

test("2026 starts at Great Cold, 01:45 UTC on 20 January, ahead of the BaZi year", () => {
  expect(at("2026-01-20T01:44Z")).toMatchObject({
    movement: "metal",
    strength: "deficiency",
    aheadOfBazi: false,
    qi: { current: 5 },
    movements: { current: 4 },
  });
  expect(at("2026-01-20T01:46Z")).toMatchObject({
    movement: "water",
    strength: "excess",
    heaven: "shaoyin",
    spring: "yangming",
    aheadOfBazi: true,
    qi: { current: 0 },
    movements: { current: 0 },
  });
  expect(at("2026-02-05T00:00Z").aheadOfBazi).toBe(false);
});

test("the steps of 2026 start on their terms, and movements the stated days after", () => {
  const { qi, movements } = inYear(2026);
  expect(qi.steps.map(dayInChina)).toEqual(["01-20", "03-20", "05-21", "07-23", "09-23", "11-22"]);
  expect(movements.steps.map(dayInChina)).toEqual(["01-20", "04-02", "06-15", "08-30", "11-11"]);
  expect([qi.current, movements.current]).toEqual([2, 2]);
  expect(qi.steps.map(({ host }) => host).join(" ")).toBe("jueyin shaoyin shaoyang taiyin yangming taiyang");
  expect(movements.steps.map(({ guest }) => guest).join(" ")).toBe("water wood fire earth metal");
});

test.each([
  [1984, "taiyang jueyin shaoyin taiyin shaoyang yangming"],
  [1985, "jueyin shaoyin taiyin shaoyang yangming taiyang"],
  [1986, "shaoyin taiyin shaoyang yangming taiyang jueyin"],
  [1987, "taiyin shaoyang yangming taiyang jueyin shaoyin"],
  [1988, "shaoyang yangming taiyang jueyin shaoyin taiyin"],
  [1989, "yangming taiyang jueyin shaoyin taiyin shaoyang"],
])("the guest qi of %i and of six years later", (year, expected) => {
  for (const { qi } of [inYear(year), inYear(year + 6)]) {
    expect(qi.steps.map(({ guest }) => guest).join(" ")).toBe(expected);
  }
});

test("the great movement follows the year's stem, from Jia", () => {
  const expected = ["earth", "metal", "water", "wood", "fire"];
  expect(range(10).map((step) => inYear(1984 + step).movement)).toEqual([...expected, ...expected]);
});

test("the special years of a cycle", () => {
  const cycle = range(60).map((step) => inYear(1984 + step));
  const named = (special: string) =>
    cycle
      .filter((year) => year.special === special)
      .map(({ year }) => pillarHanzi(year))
      .join(" ");
  expect(named("tianFu")).toBe("戊寅 丙戌 丁亥 戊子 戊申 乙卯 丙辰 丁巳");
  expect(named("suiHui")).toBe("丁卯 甲戌 丙子 甲辰");
  expect(named("taiYiTianFu")).toBe("乙酉 己丑 戊午 己未");
});

import { chartOfBirth } from "../datedChart";
import { dayMasterEvidence } from "../dayMaster";

function evidence(date, time) {
  const birth = { date, time, timeZone: "UTC+08:00", longitude: null, secondOccurrence: false };
  const { seasons, roots, support } = dayMasterEvidence(
    chartOfBirth(birth, { mode: "clock" }, "ziHour").pillars,
  );
  const units = (pillars) => pillars.map(({ unit }) => unit).join(" ");
  return [seasons.map(({ state }) => state.hanzi).join(""), units(roots), units(support)];
}

test.each([
  // 己卯 丙子 戊午 戊午
  ["2000-01-01", "12:00", "囚", "day hour", "year month hour"],
  // 戊辰 己未 辛未 癸巳
  ["1988-07-15", "10:30", "相", "hour", "year month"],
  // A 戊戌 day, in a 丑 or a 寅 month.
  ["2024-02-04", null, "旺死", "day", ""],
])("%s %s", (date, time, ...expected) => {
  expect(evidence(date, time)).toEqual(expected);
});

test("in spring wood thrives, fire is helped, earth dies, metal is held and water rests", () => {
  // Jia, Bing, Wu, Geng and Ren days of a Mao month.
  const days = ["16", "18", "20", "22", "24"].map((day) => evidence(`2027-03-${day}`, "12:00")[0]);
  expect(days.join("")).toBe("旺相死囚休");
});

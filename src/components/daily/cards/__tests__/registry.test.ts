import { range } from "@/lib/core/arithmetic";
import { offeredPoints, SLOT_METHOD_IDS, SLOT_METHODS } from "@/lib/core/methods/slotMethods";
import { schoolOf } from "@/lib/core/school";
import { groupOfMethod } from "@/lib/hooks/useShownMethods";
import { DAILY_GROUPS } from "../registry";

const SCHOOLS = [
  {},
  { naJia: "yan", naZiTonify: "ownHour", lingGuiFive: "bySex", daySchool: "midnight" },
].map(schoolOf);

describe.each(SLOT_METHOD_IDS)("%s", (method) => {
  const { cycleDays, grid } = SLOT_METHODS[method];

  test("is hidden with its own group", () => {
    expect(DAILY_GROUPS[groupOfMethod(method)].method).toBe(method);
  });

  test.each(SCHOOLS)("repeats after its cycle for $naJia", (school) => {
    const { perDay } = grid(school);
    const from = (day) =>
      range(60 * perDay).map((slot) => offeredPoints(method, day * perDay + slot, school));
    expect(from(cycleDays)).toEqual(from(0));
  });

  test("has a cycle that divides every longer one, as the finder assumes", () => {
    const longer = Object.values(SLOT_METHODS).filter((other) => other.cycleDays > cycleDays);
    expect(longer.filter((other) => other.cycleDays % cycleDays !== 0)).toEqual([]);
  });
});

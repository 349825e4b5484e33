import { resolveMoment } from "../../calendar/moment";
import { schoolOf } from "../../school";
import { DAY_LODGINGS, dayCautions, HOUR_LODGINGS } from "../moon";

const cautions = (date, time, daySchool = "ziHour") =>
  dayCautions(
    resolveMoment({ date, time, timeZone: "UTC", mode: "clock", longitude: null }),
    schoolOf({ daySchool }),
  );

// 10 March 2027 is a Wu-Zi day.
test.each([
  ["10:30", "ziHour", "abdomen", "breast", "2027-03-10T11:00Z"],
  ["23:30", "ziHour", "back", "ankle", "2027-03-11T00:00Z"],
  ["23:30", "midnight", "abdomen", "ankle", "2027-03-11T00:00Z"],
])("at %s in the %s school, the spirit lodges in the %s and the %s", (time, school, byDay, byHour, end) => {
  const { dayStem, hourBranch, endMs } = cautions("2027-03-10", time, school);
  expect([DAY_LODGINGS[dayStem], HOUR_LODGINGS[hourBranch], endMs]).toEqual([byDay, byHour, Date.parse(end)]);
});

test.each([
  ["2027-02-06", 1],
  ["1900-01-31", 1],
  ["1899-12-31", undefined],
  ["2101-01-01", undefined],
])("the lunar day of %s is %s", (date, day) => expect(cautions(date, "23:30").lunar?.day).toBe(day));

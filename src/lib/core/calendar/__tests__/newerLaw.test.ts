import { fourPillars, openPoints, resolveMoment } from "../..";
import { momentAt } from "../moment";
import { heedDevice, ignoreDevice, zonePeriodAt } from "../zones";

const HOUR = 3_600_000;
const NOW = Date.parse("2027-01-06T12:00Z");
const basis = { timeZone: "Europe/Berlin", mode: "clock", longitude: null };
const hoursAt = (iso, zone = "Europe/Berlin") => zonePeriodAt(zone, Date.parse(iso)).offsetMs / HOUR;

/** A device that has Berlin on Helsinki's rules. */
const [SPRING, AUTUMN] = [Date.parse("2027-03-28T01:00Z"), Date.parse("2027-10-31T01:00Z")];
const eastern = (ms) => (ms >= SPRING && ms < AUTUMN ? 3 : 2) * HOUR;

afterEach(ignoreDevice);

test("a device that disagrees about the present wins from then on, in its own zone only", () => {
  heedDevice("Europe/Berlin", NOW, eastern);
  expect(
    ["1988-01-06", "2026-12-06", "2027-01-06T12:00Z", "2027-07-01", "2027-12-01"].map((iso) => hoursAt(iso)),
  ).toEqual([1, 1, 2, 3, 2]);
  expect(hoursAt("2027-07-01", "Europe/Paris")).toBe(2);
  // 14:00 on the device: the Wei hour, until 15:00.
  expect(fourPillars(momentAt(NOW, basis)).hour.branch).toBe(7);
  expect(openPoints(momentAt(NOW, basis)).naZi.window).toMatchObject({
    startMs: NOW - HOUR,
    endMs: NOW + HOUR,
  });
});

test("the device's own changes of clock are found to the minute", () => {
  heedDevice("Europe/Berlin", NOW, eastern);
  expect(zonePeriodAt("Europe/Berlin", SPRING - 1)).toEqual({
    offsetMs: 2 * HOUR,
    savingMs: 0,
    untilMs: SPRING,
  });
  expect(zonePeriodAt("Europe/Berlin", AUTUMN - HOUR)).toEqual({
    offsetMs: 3 * HOUR,
    savingMs: HOUR,
    untilMs: AUTUMN,
  });
  const ambiguity = (date, time) => resolveMoment({ ...basis, date, time }).ambiguity;
  expect([
    ambiguity("2027-03-28", "02:30"),
    ambiguity("2027-03-28", "03:30"),
    ambiguity("2027-10-31", "03:30"),
  ]).toEqual([null, "skipped", "repeated"]);
});

test("the law holds under the zone's other names", () => {
  heedDevice("Asia/Calcutta", NOW, () => 6 * HOUR);
  expect(hoursAt("2027-02-01", "Asia/Kolkata")).toBe(6);
});

test("a device that agrees about the present changes nothing", () => {
  heedDevice("Europe/Berlin", NOW, () => HOUR);
  expect(hoursAt("2027-07-01")).toBe(2);
});

import * as fc from "fast-check";
import { dialMs } from "../civil";
import { momentAt } from "../moment";
import { signedSpan, solarSum, withSeconds } from "../solarSum";

test("spans and readings are written to the second", () => {
  expect([-621_000, 0, 86_400_000].map(signedSpan)).toEqual(["−0:10:21", "+0:00:00", "+24:00:00"]);
  expect(withSeconds(11 * 3_600_000 - 1)).toBe("10:59:59");
});

test("the parts shown add up to the solar time shown, and each is within two seconds", () => {
  const zone = fc.constantFrom("Europe/Amsterdam", "America/Los_Angeles", "Pacific/Apia");
  const minute = fc.integer({ min: -36_000_000, max: 68_000_000 });
  const degrees = fc.double({ min: -180, max: 180, noNaN: true });
  fc.assert(
    fc.property(zone, minute, degrees, (timeZone, minutes, longitude) => {
      const moment = momentAt(minutes * 60_000, { timeZone, mode: "solar", longitude });
      const sum = solarSum(moment, moment.solar!);
      const total = Object.values(sum).reduce((soFar, part) => soFar + part, dialMs(moment.clock));
      expect(total).toBe(Math.floor(dialMs(moment.effective) / 1000) * 1000);
      expect(Math.abs(sum.longitudeMs - longitude * 240_000)).toBeLessThan(2000);
      expect(Math.abs(sum.equationOfTimeMs - moment.solar!.equationOfTimeMs)).toBeLessThan(2000);
    }),
  );
});

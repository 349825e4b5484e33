import * as fc from "fast-check";
import { parseClosingTime, parseOptionalTime, parseTime } from "../time";

test.each([
  ["9:30", "09:30"],
  ["0930", "09:30"],
  ["930", "09:30"],
  ["9.30", "09:30"],
  ["9,30", "09:30"],
  [" 9 30 ", "09:30"],
  ["9h30", "09:30"],
  ["9", "09:00"],
  ["0", "00:00"],
  ["9.30 Uhr", "09:30"],
  ["9:30:59", "09:30"],
  ["9:30 pm", "21:30"],
  ["9:30\u202fP.M.", "21:30"],
  ["9:30 p. m.", "21:30"],
  ["9pm", "21:00"],
  ["12 am", "00:00"],
  ["12:15 pm", "12:15"],
  ["21:30 pm", "21:30"],
  ["９：３０", "09:30"],
  ["9時5分", "09:05"],
  ["午後0時半", "12:30"],
  ["下午3点半", "15:30"],
  ["9 ч 30 мин", "09:30"],
  ["晚上11点半", "23:30"],
  ["凌晨3点", "03:00"],
  ["早上6点", "06:00"],
  ["中午12点", "12:00"],
  ["中午1点一刻", "13:15"],
  ["凌晨12点半", "00:30"],
  ["晚上十一點零五分", "23:05"],
  ["下午两点钟", "14:00"],
  ["半夜2点", "02:00"],
  ["傍晚6点整", "18:00"],
  ["朝の7時", "07:00"],
  ["夕方5時半", "17:30"],
  ["夜11時", "23:00"],
  ["深夜0時", "00:00"],
  ["正午", "12:00"],
  ["9 вечера", "21:00"],
])("%j is %s", (text, value) => {
  expect(parseTime(text)).toEqual({ value });
});

test.each([
  ["", "empty"],
  ["25:00", "hour"],
  ["24:00", "hour"],
  ["93", "hour"],
  ["9:75", "minute"],
  ["9.5", "minuteDigits"],
  ["13:00 am", "halfOfDay"],
  ["0:30 pm", "halfOfDay"],
  ["午前12:30", "halfOfDay"],
  ["午前9:30 pm", "unreadable"],
  ["9:300", "unreadable"],
  ["9-11", "unreadable"],
  ["-9:30", "unreadable"],
  ["9:3o", "unreadable"],
  ["pm", "unreadable"],
  ["晚上12点", "midnight"],
  ["早上15点", "halfOfDay"],
  ["中午7点", "halfOfDay"],
  ["昨天3点", "unreadable"],
  ["3点差5分", "unreadable"],
])("%j is refused: %s", (text, cause) => {
  expect(parseTime(text)).toEqual({ cause });
});

test("an unknown time is null, and a wrong one is still refused", () => {
  expect(parseOptionalTime(" ")).toEqual({ value: null });
  expect(parseOptionalTime("25:00")).toEqual({ cause: "hour" });
});

test("a closing time may be 24:00, and no later", () => {
  expect(["24:00", "24", "2400", "24時"].map(parseClosingTime)).toEqual(Array(4).fill({ value: "00:00" }));
  expect(["24:01", "27:15"].map(parseClosingTime)).toEqual(Array(2).fill({ cause: "hour" }));
});

test.each(["zh-Hans", "zh-Hant", "ja", "ru"])(
  "%s parts of the day are read back as Intl words them",
  (locale) => {
    const options = {
      hour: "numeric",
      minute: "2-digit",
      dayPeriod: "long",
      hour12: true,
      timeZone: "UTC",
    } as const;
    const clock = new Intl.DateTimeFormat(locale, options);
    const instants = Array.from({ length: 23 }, (_, hour) => new Date(Date.UTC(2027, 0, 1, hour + 1, 30)));
    expect(instants.map((instant) => parseTime(clock.format(instant)).value)).toEqual(
      instants.map((instant) => instant.toISOString().slice(11, 16)),
    );
  },
);

test("every minute of the day is read back as Intl writes it", () => {
  for (const locale of ["en-US", "en-GB", "de", "es-MX", "fr-CA", "fi", "ja", "ru", "zh-Hans"]) {
    const clock = new Intl.DateTimeFormat(locale, { timeStyle: "short", timeZone: "UTC" });
    const instants = Array.from({ length: 1440 }, (_, minute) => new Date(minute * 60_000));
    expect(instants.map((instant) => parseTime(clock.format(instant)).value)).toEqual(
      instants.map((instant) => instant.toISOString().slice(11, 16)),
    );
  }
});

test("whatever is accepted is a time made of the typed digits", () => {
  const keys = fc.constantFrom(..."0123569:.h -x", "30", "pm", "am");
  const mash = fc.array(keys, { maxLength: 5 }).map((pressed) => pressed.join(""));
  fc.assert(
    fc.property(fc.oneof({ arbitrary: mash, weight: 9 }, fc.string({ unit: "binary" })), (text) => {
      const { value } = parseTime(text);
      if (value === undefined) return;
      expect(value).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
      expect(text).not.toMatch(/[-x]/);
      const digits = text.replace(/\D/g, "");
      const typed = digits.length <= 2 ? Number(digits) * 100 : Number(digits);
      const read = Number(value.replace(":", ""));
      if (text.includes("pm")) expect(read).toBe((typed % 1200) + 1200);
      else expect(read).toBe(text.includes("am") ? typed % 1200 : typed);
    }),
    { numRuns: 5000 },
  );
});

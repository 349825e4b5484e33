/** Each probe gives a list of results that must not depend on the JavaScript engine. */
import { backupText } from "@/lib/backup/format";
import { readBackup } from "@/lib/backup/readBackup";
import {
  baziChart,
  civilDateOfLunar,
  fourPillars,
  luckPillars,
  lunarDateOf,
  openPoints,
  resolveMoment,
  solarTermMs,
} from "@/lib/core";
import { cyclic, range } from "@/lib/core/arithmetic";
import { proposeCourse } from "@/lib/core/booking/course";
import { chartDays } from "@/lib/core/booking/week";
import { civilDateOf, epochDayOf } from "@/lib/core/calendar/civil";
import { spanOfDays } from "@/lib/core/calendar/spans";
import { parseDate } from "@/lib/core/input/date";
import { fold } from "@/lib/core/input/fold";
import { parseLabel } from "@/lib/core/input/label";
import { parseLongitude } from "@/lib/core/input/longitude";
import { parseOffset } from "@/lib/core/input/offset";
import { searchBirths } from "@/lib/core/input/searchBirths";
import { parseTime } from "@/lib/core/input/time";
import { dayCautions } from "@/lib/core/methods/moon";
import { SLOT_METHODS } from "@/lib/core/methods/slotMethods";
import { readText, writeTogether } from "@/lib/persistence/disk";
import { readRecords } from "@/lib/persistence/readRecords";
import { BIRTHS, CHANNEL_NAMES, GROUP_ORDERS, METRONOME, SETTINGS } from "@/lib/persistence/recordTypes";
import { findCities } from "@/lib/places/cityQueries";
import { openCityTable } from "@/lib/places/cityTable";
import { locateFix } from "@/lib/places/locateFix";
import { findZones } from "@/lib/places/zoneQueries";
import townList from "@assets/data/towns.bin";
import backup from "@test/fixtures/backup-v1.json";
import stored from "@test/fixtures/stored-v1.json";
import { FULL_DATA, SAMPLE_DATA } from "@test/fixtures/userData";
import phone from "./phone";

/** The defaults, and the other school of every choice. */
const SCHOOLS = [{ ...SAMPLE_DATA.settings, daySchool: "ziHour" }, FULL_DATA.settings];

const PLACES = [
  ["Europe/Berlin", 13.4],
  ["Asia/Shanghai", 75.99],
  ["America/St_Johns", -52.71],
  ["Pacific/Apia", -171.77],
  ["Australia/Lord_Howe", 159.08],
];

const twoDigits = (value) => String(value).padStart(2, "0");
/** Spread over 1900 to 2100. */
const DATES = range(150).map((step) => civilDateOf(epochDayOf("1900-02-01") + step * 487));
/** The ends of the range, and days on which one of the zones changed. */
const HARD_DATES = ["1583-01-01", "9999-12-31", "2027-03-28", "2027-10-31", "1988-04-17", "2011-12-30"];

const moments = (dates) =>
  dates.map((date, step) => {
    const [timeZone, longitude] = cyclic(PLACES, step);
    const time = `${twoDigits((step * 7) % 24)}:${twoDigits((step * 13) % 60)}`;
    return resolveMoment({ date, time, timeZone, longitude, mode: step % 3 ? "solar" : "clock" });
  });

export const clocks = () =>
  HARD_DATES.flatMap((date) =>
    PLACES.map(([timeZone, longitude]) => {
      const moment = resolveMoment({ date, time: "02:30", timeZone, longitude, mode: "solar" });
      return [moment, fourPillars(moment)];
    }),
  );

export const solarTerms = () => range(201).map((step) => solarTermMs(1900 + step, (step * 15) % 360));

export const schools = () =>
  moments(DATES).flatMap((moment) =>
    SCHOOLS.map((school) => [openPoints(moment, school), dayCautions(moment, school)]),
  );

export const lunarDates = () =>
  [...DATES, "2033-12-22"].map((date) => [lunarDateOf(date), civilDateOfLunar(lunarDateOf(date))]);

export const charts = () =>
  moments(DATES).map((moment) => [
    baziChart(moment),
    luckPillars(moment, "male"),
    luckPillars(moment, "female"),
  ]);

export const booking = () =>
  PLACES.flatMap(([timeZone, longitude], step) => {
    const day = epochDayOf("2027-03-10");
    const search = {
      targets: [
        { kind: "point", id: "LU7" },
        { kind: "channel", id: "KI" },
      ],
      together: step === 0,
      visitMinutes: 45,
      methods: Object.keys(SLOT_METHODS),
      withPaired: true,
      clinic: { weekdays: [1, 2, 4], hours: { from: "08:30", to: "18:00" } },
      basis: { timeZone, longitude, mode: "solar" },
      period: spanOfDays(day, day + 60, timeZone),
      school: cyclic(SCHOOLS, step),
    };
    return [...proposeCourse(search, { visits: 6, daysApart: 7 }, day), ...chartDays(search, day, day + 6)];
  });

const TYPED = [
  "9:30",
  "０９：３０",
  "9.30 pm",
  "下午三点半",
  "25:00",
  "121°28′E",
  "−0,13",
  "東経139度41分",
  "UTC+5:45",
  "1988",
  "Jörg Weiß",
  "İSTANBUL",
  "Ёлкин",
  "ｻﾄｳ",
  "𠮷田",
  "\u200b\u3164",
  "👩‍⚕️",
  "",
];

export const typing = () =>
  TYPED.map((text) => [
    ...[fold, parseTime, parseLongitude, parseOffset, parseLabel].map((read) => read(text)),
    parseDate({ year: text, month: "7", day: "１５" }, { first: "1900-01-01", last: "2100-12-31" }),
    searchBirths(FULL_DATA.birthRecords, text),
  ]);

const TOWNS = [
  "München",
  "muenchen",
  "St. Louis MO",
  "springfield, illinois",
  "São Paulo",
  "Łódź",
  "Москва",
  "東京",
  "成都市",
  "とうきょう",
  "ＴＯＫＹＯ",
  "서울",
  "be",
  "india",
];

export function towns() {
  const table = openCityTable(townList);
  return [...TOWNS, ...TYPED].flatMap((query, step) =>
    [findCities, findZones].map((find) =>
      find(table, query, cyclic(["en", "de", "ja", "ru", "zh-Hans"], step)),
    ),
  );
}

export function fixes() {
  const table = openCityTable(townList);
  return [
    [37.19, -7.42, "Europe/Lisbon"],
    [65.84, 24.13, "Europe/Stockholm"],
    [52.07, 23.62, "Europe/Warsaw"],
    [-16.8, 179.99, "Pacific/Fiji"],
    [35.68, 139.69, "Europe/Berlin"],
    [0, -140, "UTC"],
  ].map(([lat, lng, deviceZone]) =>
    locateFix(table, { lat, lng }, { deviceZone, nowMs: Date.UTC(2027, 2, 10) }, "en"),
  );
}

/** What the first release stored, whole and cut short, and then today's data written and read back. */
export async function storage() {
  const types = [SETTINGS, CHANNEL_NAMES, BIRTHS, GROUP_ORDERS, METRONOME];
  const results = [];
  for (const type of types) {
    for (const text of [stored[type.key], stored[type.key].slice(0, -20)]) {
      await phone.setItem(type.key, text);
      results.push(await readRecords(type));
    }
  }
  await writeTogether(types.map((type) => [type.key, type.toEntries(FULL_DATA[type.key])]));
  for (const type of types) results.push(await readText(type.key), await readRecords(type));
  return [...results, await phone.getAllKeys()];
}

const utf8 = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));

export function backups() {
  const now = new Date("2027-03-10T09:30:00Z");
  const text = backupText(FULL_DATA, now);
  // Much deeper than this, Hermes refuses the text as JSON.
  const nested = text.replace(/"bpm": ?\d+/, `"bpm":${"[".repeat(300)}${"]".repeat(300)}`);
  return [
    text,
    JSON.stringify(backup),
    backupText(FULL_DATA, now, "handover"),
    text.slice(0, -9),
    text.replace("1988", "19"),
    nested,
  ].map((file) => readBackup(utf8(file), "Europe/Berlin", now.getTime()));
}

import feiteng from "@test/fixtures/feiteng.json";
import linggui from "@test/fixtures/linggui.json";
import najia from "@test/fixtures/najia.json";
import nazi from "@test/fixtures/nazi.json";
import {
  FILL_EXAMPLES,
  LI_CHAN_PAIRS,
  NA_JIA_EXAMPLES,
  NA_ZI_EXAMPLES,
  rowsOf,
} from "@test/fixtures/printedExamples";
import yangzi from "@test/fixtures/yangzi.json";
import { fourPillars, openPoints, resolveMoment } from "../..";
import { range } from "../../arithmetic";
import { pillarHanzi } from "../../calendar/sexagenary";
import { channelOfStem } from "../../channels/channels";

const STEMS = "甲乙丙丁戊己庚辛壬癸";
const BRANCHES = "子丑寅卯辰巳午未申酉戌亥";
/** 2000-01-01 was Wu-Wu, the 55th day, so 7 January was Jia-Zi. It began at 23:00 on the 6th. */
const JIA_ZI_DAY = Date.parse("2000-01-06T23:00Z");

const momentOn = (date, time) =>
  resolveMoment({ date, time, timeZone: "Etc/UTC", mode: "clock", longitude: null });

function at(day, branch, minutes = 0) {
  const wall = new Date(JIA_ZI_DAY + ((day * 12 + branch) * 120 + minutes) * 60_000).toISOString();
  return openPoints(momentOn(wall.slice(0, 10), wall.slice(11, 16)));
}

const printed = (dayStem, hourPillar, minutes?) =>
  at(STEMS.indexOf(dayStem), BRANCHES.indexOf(hourPillar[1]), minutes);
const codes = ({ points }) => points.map(({ code }) => code);
const listed = (...cells) => cells.flat().filter(Boolean);
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

describe.each([0, 119])("every cell, %i minutes into its hour", (minutes) => {
  const cells = range(60).flatMap((day) =>
    range(12).map((branch) => ({ day, stem: day % 10, branch, got: at(day, branch, minutes) })),
  );

  test("Na Zi Fa", () => {
    for (const { branch, got } of cells) {
      const hour = nazi.hours[branch];
      expect(codes(got.naZi)).toEqual([hour.reduce, hour.tonifyNow, hour.horary, hour.source]);
      expect(got.naZi.rule).toMatchObject({ channel: hour.channel, previousChannel: hour.tonifyNowChannel });
      expect(got.naZi.next.points[1].code).toBe(hour.mother);
    }
  });

  test("ebb–flow, with its sources and its fill", () => {
    for (const { stem, branch, got } of cells) {
      expect(codes(got.ebbFlow)).toEqual(listed(najia.open[stem][branch], najia.source[stem][branch]));
      expect(got.ebbFlow.rule.fill ?? null).toBe(najia.fill142530[stem][branch]);
    }
  });

  test("adopting stems marks the open point, or else the next to open", () => {
    const run = najia.open.flat();
    for (const { stem, branch, got } of cells) {
      const hour = stem * 12 + branch;
      const wait = range(12).find((ahead) => run[(hour + ahead) % 120]);
      const { rule, window } = got.adoptingStems;
      expect(codes(got.adoptingStems)).toEqual(codes(got.ebbFlow));
      expect(channelOfStem(rule.stem)).toBe(najia.chainChannel.flat()[(hour + wait) % 120]);
      expect(rule.openings[rule.marked].points[0].code).toBe(run[(hour + wait) % 120]);
      expect(rule.openings[rule.marked].window.startMs).toBe(window.startMs + wait * 7_200_000);
      if (wait > 0) expect(got.ebbFlow.next.window.startMs).toBe(window.startMs + wait * 7_200_000);
    }
  });

  test("same clan and husband/wife", () => {
    for (const { stem, branch, got } of cells) {
      expect(codes(got.sameClan)).toEqual(listed(najia.combinedDay[stem][branch]));
      expect(codes(got.husbandWife)).toEqual(listed(najia.husbandWife[stem][branch]));
    }
  });

  test("Ling Gui Ba Fa", () => {
    for (const { day, branch, got } of cells) {
      const point = linggui.point[day][branch];
      expect(got.lingGui.rule.palace).toBe(linggui.number[day][branch]);
      expect(codes(got.lingGui)).toEqual([point, linggui.partner[point]]);
    }
  });

  test("Fei Teng Ba Fa", () => {
    for (const { stem, branch, got } of cells) {
      const hourStem = (2 * stem + branch) % 10;
      expect(codes(got.feiTeng)).toEqual([feiteng.point[stem][branch], feiteng.partner[hourStem]]);
      expect(capitalised(got.feiTeng.rule.trigram)).toBe(feiteng.trigram[hourStem]);
    }
  });
});

test.each([0, 23])("every inter-generation slot, %i minutes in", (minutes) => {
  for (const stem of range(10)) {
    for (const slot of range(60)) {
      const branch = Math.floor(slot / 5);
      const { interGeneration } = at(stem, 0, slot * 24 + minutes);
      expect(codes(interGeneration)).toEqual(
        listed(yangzi.day[stem][slot], slot % 5 === 2 && yangzi.sourceAtStep2[stem][branch]),
      );
      expect(interGeneration.rule.id === "collecting").toBe(
        yangzi.collectingBranchByDayStem[stem] === branch,
      );
      expect(interGeneration.hour.map((fifth) => codes(fifth)[0])).toEqual(
        yangzi.day[stem].slice(branch * 5, branch * 5 + 5),
      );
    }
  }
});

describe("examples in print", () => {
  test.each(rowsOf(LI_CHAN_PAIRS))("%s day, %s: %s is married to %s", (day, hour, open, spouse) => {
    const { ebbFlow, husbandWife, lingGui } = printed(day, hour);
    expect([pillarHanzi(lingGui.rule.hour), codes(ebbFlow)[0], ...codes(husbandWife)]).toEqual([
      hour,
      open,
      spouse,
    ]);
  });

  test.each(rowsOf(NA_ZI_EXAMPLES))("%s hour: %s %s", (branch, use, code) => {
    expect(at(0, BRANCHES.indexOf(branch)).naZi.points).toContainEqual({ use, code });
  });

  test.each(rowsOf(FILL_EXAMPLES))("%s hour is filled by %s", (hour, fill) => {
    const days = [...STEMS]
      .map((day) => printed(day, hour))
      .filter(({ lingGui }) => pillarHanzi(lingGui.rule.hour) === hour);
    expect(days.map(({ ebbFlow }) => ebbFlow.rule.fill)).toEqual([fill, fill]);
  });

  test.each(rowsOf(NA_JIA_EXAMPLES))("%s day, %s opens %s", (day, hour, ...points) => {
    expect(codes(printed(day, hour).ebbFlow)).toEqual(points);
  });

  test("a Jia day borrows LR4 at Yi-Hai", () => {
    expect(codes(printed("甲", "乙亥").sameClan)).toEqual(["LR4"]);
  });

  test("Zhenjiu Dacheng's two Ling Gui sums", () => {
    expect(at(0, 4).lingGui).toMatchObject({
      rule: { sum: 27, palace: 9 },
      points: [{ code: "LU7" }, { code: "KI6" }],
    });
    expect(at(1, 6).lingGui).toMatchObject({
      rule: { sum: 34, palace: 4 },
      points: [{ code: "GB41" }, { code: "SJ5" }],
    });
  });

  test("a practitioner's Ling Gui sum for 3 April 2023", () => {
    expect(openPoints(momentOn("2023-04-03", "14:00")).lingGui.rule).toMatchObject({ sum: 31, palace: 1 });
  });

  test("Zhenjiu Daquan's Fei Teng hours, and the Jia and Ren hours", () => {
    const hours = ["戊辰", "己巳", "庚午", "甲子", "壬申"];
    expect(hours.map((hour) => codes(printed("甲", hour).feiTeng)[0])).toEqual([
      "GB41",
      "LU7",
      "SJ5",
      "SP4",
      "SP4",
    ]);
  });

  // Ziwu Liuzhu Zhenjing, a modern guide (three rows), and Zhenjiu Wendui.
  test.each([
    ["甲", "甲戌", "GB44 SI2 ST43 GB40 LI5 BL40"],
    ["甲", "乙丑", "LR1 HT8 SP3 LR3 LU8 KI10"],
    ["乙", "甲申", "SJ1 SJ2 SJ3 SJ4 SJ6 SJ10"],
    ["壬", "辛丑", "PC9 PC8 PC7 PC5 PC3"],
    ["丙", "乙未", "PC9 PC8 PC7 PC5 PC3"],
  ])("%s day, %s runs through %s", (day, hour, points) => {
    expect(printed(day, hour).interGeneration.hour.flatMap(codes).join(" ")).toBe(points);
  });

  test("Zhang Yuchen 2013's pillars", () => {
    const { day, hour } = fourPillars(momentOn("2012-01-01", "09:30"));
    expect([day, hour, fourPillars(momentOn("2012-02-29", "12:00")).day].map(pillarHanzi)).toEqual([
      "辛酉",
      "癸巳",
      "庚申",
    ]);
  });
});

// Ling Shu 76: at mark 1 the qi is in taiyang, at 2 in shaoyang, at 3 in yangming, at 4 in the yin.
test.each([
  ["03:00", 1, "taiyang", "BL SI"],
  ["03:14", 1, "taiyang", "BL SI"],
  ["03:15", 2, "shaoyang", "GB SJ"],
  ["03:29", 3, "yangming", "ST LI"],
  ["03:44", 4, "yin", "KI"],
  ["08:46", 25, "taiyang", "BL SI"],
  ["02:59", 100, "yin", "KI"],
])("at %s the water clock shows mark %i", (time, mark, station, channels) => {
  const { rule, points } = openPoints(momentOn("2027-03-10", time)).weiQi;
  expect([rule.mark, rule.station, rule.channels.join(" "), points]).toEqual([mark, station, channels, []]);
});

// Nan Jing 74. The 2026 terms fall on 4 February (UTC 3rd, 20:02), 5 May, 7 July, 7 August and 7 November.
test.each([
  ["2026-02-03", "LU5 LI11"],
  ["2026-02-04", "LU11 LI1"],
  ["2026-05-04", "LU11 LI1"],
  ["2026-05-06", "LU10 LI2"],
  ["2026-07-06", "LU10 LI2"],
  ["2026-07-08", "LU9 LI3"],
  ["2026-08-06", "LU9 LI3"],
  ["2026-08-08", "LU8 LI5"],
  ["2026-11-06", "LU8 LI5"],
  ["2026-11-08", "LU5 LI11"],
])("on %s the seasonal points begin %s", (date, first) => {
  const points = codes(openPoints(momentOn(date, "12:00")).seasonal);
  expect([points.length, points.slice(0, 2).join(" ")]).toEqual([12, first]);
});

test("the channel clock's hours are Na Zi Fa's", () => {
  const { channels } = openPoints(momentOn("2027-03-10", "04:00")).phases.rule;
  const startOf = ({ startMs }) => new Date(startMs).toISOString().slice(11, 16);
  for (const [branch, hour] of nazi.hours.entries()) {
    const { hours } = channels.find(({ channel }) => channel === hour.channel);
    expect([hours.peak, hours.tonify, hours.lowest].map(startOf)).toEqual(
      [0, 1, 6].map((later) => nazi.hours[(branch + later) % 12].start),
    );
  }
  const named = channels.filter(({ phase }) => phase !== "rising" && phase !== "falling");
  expect(named.map(({ channel, phase }) => `${channel} ${phase}`)).toEqual([
    "LU peak",
    "BL lowest",
    "LR tonify",
  ]);
});

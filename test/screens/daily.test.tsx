import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { refreshClock } from "@/lib/moment/clock.store";
import { useSelection } from "@/lib/moment/selection.store";
import { selectMoment } from "@/lib/moment/selectMoment";
import { showWindow } from "@/lib/moment/showWindow";
import { useChannelNames } from "@/lib/stores/channelNames.store";
import { useGroupOrders } from "@/lib/stores/groupOrder.store";
import { changeSettings } from "@/lib/stores/settings.store";
import { device } from "../stand-ins/device";
import { renderApp } from "./renderApp";

const BASIS = { timeZone: "UTC", mode: "clock", longitude: null };

/** 10 March 2027 is a Wu-Zi day, and the 15th a Gui-Si day. Expected points are those of the printed tables. */
async function open(now, { settings = {}, edition = "paid", path = "/" } = {}) {
  device.edition = edition;
  await renderApp(path, `${now}Z`);
  await act(async () => {
    refreshClock();
    changeSettings({ timeZone: "UTC", ...settings });
  });
}

const shows = (testId, text) => expect(screen.getByTestId(testId)).toHaveTextContent(text);
const tap = (testId) => act(async () => fireEvent.press(screen.getByTestId(testId)));
const select = (time) => act(async () => selectMoment(Date.parse(`${time}Z`)));
const ids = (prefix) =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}-`))
    .map(({ props }) => props.testID.slice(prefix.length + 1));
const arrange = (groupIds, hiddenIds) =>
  act(async () => useGroupOrders.change(() => [{ screen: "daily", groupIds, hiddenIds }]));
const rename = (...names) => act(async () => useChannelNames.change(() => names));

describe("Open now", () => {
  test("gives points and until when, and what comes next only when closed or in the last ten minutes", async () => {
    await open("2027-03-10T10:49");
    shows("glance-naZi", /until 11:00SP5 Shāngqiū ReduceST41 Tonify$/);
    shows("glance-sameClan", /ClosedNext: KI1, 21:00$/);
    await select("2027-03-10T10:50");
    shows("glance-naZi", /Next: HT7 \(Reduce\), 11:00$/);
  });

  test("a fill says until when, and next names a sooner fill", async () => {
    await open("2027-03-15T07:30");
    shows("glance-ebbFlow", /until 09:00SI3 .* Modern fill/);
    shows("fill-ebbFlow", "SI3");
    expect(screen.queryByTestId("open-ebbFlow")).toBeNull();
    shows("until-ziWuLiuZhu", "until 09:00");
    shows("next-ziWuLiuZhu", "Next: SP5 (Modern fill), 13:00 Then: KI1, 21:00");
  });

  test("names the methods that share a point, and counts no hidden one", async () => {
    // The Ding-Si hour collects in the Pericardium, whose third slot opens PC7, as ebb–flow does.
    await open("2027-03-10T10:00");
    expect(ids("shared")).toEqual(["PC7"]);
    shows("shared-PC7", /Zi Wu Liu Zhu · Inter-generation$/);
    await arrange([], ["interGeneration"]);
    expect(ids("shared")).toEqual([]);
  });

  test("the free edition neither shows nor counts a locked result", async () => {
    await open("2027-03-10T10:00", { edition: "free" });
    expect(ids("glance")).toEqual(["naZi", "ebbFlow", "lingGui"]);
    expect(ids("shared")).toEqual([]);
    shows("glance-lingGui", /SP4 Gōngsūn$/);
    shows("locked-glance", /^\D+$/);
  });

  test("marks booked points, also a lesser one and a hidden method's, until the time changes", async () => {
    await open("2027-03-09T10:00");
    await arrange([], ["feiTeng"]);
    const window = { startMs: Date.parse("2027-03-10T09:00Z"), endMs: Date.parse("2027-03-10T11:00Z") };
    await act(async () =>
      showWindow(window, BASIS, [
        { method: "naZi", code: "SP3" },
        { method: "feiTeng", code: "KI6" },
      ]),
    );
    shows("glance-naZi", /Tonify SP3 HoraryYou picked SP3$/);
    shows("booked-feiTeng", "You picked KI6");
    await tap("nextDay");
    expect(ids("booked")).toEqual([]);
    expect(ids("glance")).not.toContain("feiTeng");
  });

  test("Japanese puts the name first, and still shows a custom abbreviation", async () => {
    await open("2027-03-10T11:30", { settings: { language: "ja" } });
    await rename({ channelId: "GB", name: "胆", abbr: "TAN" });
    shows("glance-feiTeng", /足臨泣 TAN41/);
    shows("open-feiTeng", "TAN41");
  });
});

test("a card folds to its title, main point and window; the moon's starts folded and last", async () => {
  await open("2027-03-10T10:30", { edition: "free" });
  await tap("fold-naZi");
  shows("group-naZi", "Na Zi Fauntil 11:00SP5 Reduce");
  expect(ids("group").at(-1)).toBe("moon");
  shows("group-moon", /until 11:00Day 3$/);
  await tap("fold-moon");
  shows("spirit-day", "Abdomen");
  shows("spirit-hour", "Breast");
});

describe("schools", () => {
  test("Yan Mingguang's whole channel and Gui day", async () => {
    await open("2027-03-10T10:30", { settings: { naJia: "yan" } });
    shows("glance-ebbFlow", /PC9.*PC8.*PC7.*PC5.*PC3$/);
    shows("rule-ziWuLiuZhu", /Pericardium channel opens as a whole/);
    expect(ids("school-of")).toEqual(["ziWuLiuZhu"]);
    shows("rule-sameClan", /keeps to Xu Feng/);
    await select("2027-03-15T07:30");
    shows("glance-ebbFlow", /SJ3.*SJ4 Source/);
    shows("rule-ziWuLiuZhu", /San Jiao: Stream/);
    expect(screen.queryByTestId("open-adoptingStems")).toBeNull();
  });

  test("tonifying in the channel's own hour, and the Ling Shu's seasons", async () => {
    await open("2027-03-10T10:30", { settings: { naZiTonify: "ownHour", seasonClassic: "lingShu" } });
    shows("glance-naZi", /SP2 Tonify/);
    shows("school-of-naZi", /In its own hour/);
    shows("open-seasonal", "LU10");
    shows("rule-seasonal", /^Ling Shu 44/);
  });

  test("the midnight school, and remainder 5 by sex", async () => {
    // A Jia-Zi day.
    await open("2027-02-14T23:30", { settings: { daySchool: "midnight", lingGuiFive: "bySex" } });
    shows("day-pillar", "Jia-Zi");
    shows("rule-lingGui", /^10 \+ 7 \+ 7 \+ 9 = 33/);
    shows("glance-lingGui", /until Mon 00:00 SP4/);
    await select("2027-02-14T13:30");
    shows("rule-lingGui", /^10 \+ 7 \+ 7 \+ 8 = 32/);
    shows("glance-lingGui", /KI6 \S+ for men ?LU7 Paired, for men ?PC6 \S+ for women ?SP4 Paired, for women/);
  });

  test("a hemisphere that follows the town is no choice of school", async () => {
    await open("2027-01-25T00:30", { settings: { latitude: -33.87 } });
    shows("open-seasonal", "LU9");
    expect(ids("school-of")).toEqual([]);
    await tap("explain-seasonal");
    shows("sheet-school", /Hemisphere: By place/);
  });

  test("the south names its season and no northern term; summer time can be removed", async () => {
    await open("2027-01-25T00:30", { settings: { timeZone: "Australia/Sydney", summerTime: "removed" } });
    shows("open-seasonal", "LU9");
    shows("rule-seasonal", "Nan Jing 74, southern seasons: Late summer (6 Jan to 4 Feb).");
    shows("moment-time", "11:30");
    shows("moment-remark", "Standard time 10:30");
    shows("glance-naZi", /until 12:00 SP5/);
    shows("school-of-naZi", "Summer time: Removed");
  });
});

test("rules and sheets use renamed channels, and a sheet has the tables to work its point out", async () => {
  await open("2027-01-06T16:00");
  await rename({ channelId: "SJ", name: "Triple Burner", abbr: "TB" });
  shows("rule-ziWuLiuZhu", /qi returns to the Triple Burner channel/);
  await tap("explain-ziWuLiuZhu");
  expect(screen.getByTestId("method-sheet")).not.toHaveTextContent(/San Jiao/);
  shows("method-sheet", /Xu: GB44 → SI2 → ST43 \+ GB40 → LI5 → BL40 → TB2/);
  shows("method-sheet", /The combined day is.*Bing-ChenSI3/);
});

describe("the day table", () => {
  const rows = () => screen.getAllByTestId("day-row");
  const present = () => rows().findIndex(({ props }) => props["aria-current"]);

  test("pages without moving Daily, marks only the present, and has a Now", async () => {
    await open("2027-03-10T10:30", { path: "/day-table" });
    expect(present()).toBe(5);
    shows("table-legend", /evening before/);
    await tap("table-next-day");
    shows("table-date", /^Thu 11 Mar 2027/);
    expect(present()).toBe(-1);
    expect(useSelection.getState().selectedMs).toBeNull();
    await tap("table-now");
    expect(present()).toBe(5);
  });

  test("in Madrid's July the first solar row starts on the day itself", async () => {
    const settings = { timeZone: "Europe/Madrid", timeMode: "solar", longitude: -3.7 };
    await open("2027-07-10T10:30", { path: "/day-table", settings });
    expect(screen.getByTestId("table-legend")).not.toHaveTextContent(/evening before/);
  });

  test("splits the Zi hour in the midnight school, and leaves hidden methods out", async () => {
    await open("2027-02-14T23:30", { path: "/day-table", settings: { daySchool: "midnight" } });
    await arrange([], ["ziWuLiuZhu", "sameClan", "husbandWife", "feiTeng"]);
    shows("table-date", /^Sun 14 Feb 2027/);
    expect(present()).toBe(12);
    const cells = (row) =>
      within(row)
        .getAllByTestId("day-cell")
        .map(({ props }) => props.children);
    expect(cells(rows()[0])).toEqual(["GB38↓\nSJ3↑", "PC6\nSP4"]);
    expect(cells(rows()[12])).toEqual(["GB38↓\nSJ3↑", "SP4\nPC6"]);
  });
});

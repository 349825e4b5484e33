import { act, fireEvent, screen } from "expo-router/testing-library";
import { selectMoment } from "@/lib/moment/selectMoment";
import { useSelection } from "@/lib/moment/selection.store";
import { saveBirth, useBirths } from "@/lib/stores/births.store";
import { fillSide, useSides } from "@/lib/stores/chartSides.store";
import { changeSettings } from "@/lib/stores/settings.store";
import { device } from "@test/stand-ins/device";
import { press } from "./press";
import { renderApp } from "./renderApp";

function enter(date: string, time: string | null, timeZone = "Europe/Berlin", secondOccurrence = false) {
  fillSide("A", { kind: "entered", birth: { date, time, timeZone, longitude: null, secondOccurrence } });
}

const LI = {
  date: "1988-07-15",
  time: "10:30",
  timeZone: "UTC+08:00",
  longitude: 104.07,
  secondOccurrence: false,
};

const save = async (label, birth = LI) => (await saveBirth({ ...birth, label })).record.id;
const part = (testID) => screen.getByTestId(testID);

beforeEach(async () => {
  useSides.setState(useSides.getInitialState());
  changeSettings({ daySchool: "ziHour", summerTime: "kept", language: "en" });
  await useBirths.commit(() => []);
});

test("a side on now follows the clock into the next double hour", async () => {
  await renderApp("/bazi", "2027-03-10T09:59:00Z");
  fireEvent.press(screen.getByTestId("fill-B-now"));
  expect(screen.getByLabelText(/^B: Hour\. Ding-Si.*In doubt/)).toBeTruthy();
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByLabelText(/^B: Hour\. Wu-Wu/)).toBeTruthy();
});

test("a double tap in the side's sheet stays on the charts", async () => {
  const app = await renderApp("/");
  fireEvent.press(screen.getByTestId("tab-bazi"));
  fireEvent.press(await screen.findByTestId("slot-A"));
  const now = await screen.findByTestId("slot-now");
  act(() => [now, now].forEach((chip) => fireEvent.press(chip)));
  expect(app.getPathname()).toBe("/bazi");
  expect(screen.getByLabelText(/^A: Day\. Wu-Zi/)).toBeTruthy();
});

test.each([
  ["2024-03-31", false, /skipped 02:30, so 03:30 is used/],
  ["2024-10-27", false, /02:30 twice.*UTC\+02:00/],
  ["2024-10-27", true, /02:30 twice.*UTC\+01:00/],
])("a change of the clocks on %s is explained", async (date, second, note) => {
  enter(date, "02:30", "Europe/Berlin", second);
  await renderApp("/bazi");
  expect(screen.getByText(note)).toBeTruthy();
});

test("without a time on the day of Great Cold, the seasonal qi names the hour at which its year turns", async () => {
  device.edition = "paid";
  enter("2026-01-20", null, "Asia/Shanghai");
  await renderApp("/bazi");
  expect(await screen.findByText(/This year begins on this day at 09:4[45]/)).toBeTruthy();
  expect(screen.getByText("Water in excess")).toBeTruthy();
  expect(screen.getByText(/the year pillar changes only at the start of spring/)).toBeTruthy();
});

test.each([
  "/bazi-pillar?slot=A&position=hour",
  "/bazi-pillar?slot=A&position=x",
  "/bazi-slot?slot=C",
  "/bazi-luck?slot=A&decade=0",
])("the link %s, which names nothing, leads to the charts", async (link) => {
  enter("2000-01-01", null);
  const app = await renderApp(link);
  expect(app.getPathname()).toBe("/bazi");
});

test("another patient starts in the app's mode, and another hour for the same one keeps theirs", async () => {
  fillSide("A", { kind: "record", id: await save("Li") });
  await save("Mei");
  await renderApp("/bazi");
  await press("mode-A", "slot-A", "slot-view-date");
  fireEvent.changeText(part("time"), "14:30");
  await press("show-chart");
  expect(part("slot-A")).toHaveTextContent(/15 July 198814:30/);
  expect(part("mode-A")).toHaveTextContent("Solar");

  await press("slot-A", "slot-view-record");
  fireEvent.press(await screen.findByText("Mei"));
  expect(await screen.findByTestId("mode-A")).toHaveTextContent("Clock");
});

test("Save as record makes that side, and only that one, the corrected record", async () => {
  for (const id of ["A", "B"]) fillSide(id, { kind: "entered", birth: LI });
  await renderApp("/bazi");
  await press("save-B");
  fireEvent.changeText(await screen.findByTestId("record-label"), "Li");
  fireEvent.changeText(part("time"), "04:00");
  await press("save-record");
  expect(await screen.findByTestId("slot-B")).toHaveTextContent(/Li.*04:00/);
  expect(part("slot-A")).toHaveTextContent(/Entered.*10:30/);
});

test("B is read against A's day master at a switch, and says so", async () => {
  fillSide("A", { kind: "entered", birth: LI });
  await renderApp("/bazi");
  await press("fill-B-now");
  expect(part("lunar-A")).toHaveTextContent(/1988, month 6, day 2$/);
  expect(screen.getByLabelText(/^B: Day\. Wu-Zi.*Day Master.*Direct Wealth/)).toBeTruthy();
  await press("against-A");
  expect(screen.getByLabelText(/^B: Day\. Wu-Zi.*Direct Resource.*Eating God/)).toBeTruthy();
  expect(part("against-note")).toHaveTextContent(/Xin/);
  expect(screen.queryByTestId("relation-summary")).toBeNull();
});

test("B on Daily's time has Daily's pillars, and a step leaves Daily where it is", async () => {
  changeSettings({ daySchool: "midnight", summerTime: "removed" });
  await renderApp("/bazi", "2024-05-19T10:00:00Z");
  await press("fill-B-daily");
  // 00:20 by Berlin's summer clock, and 23:20 the day before by its standard time.
  const selectedMs = Date.parse("2024-05-20T22:20:00Z");
  act(() => void selectMoment(selectedMs));
  expect(screen.getByLabelText(/^B: Day\. Jia-Shen/)).toBeTruthy();
  expect(part("basis-B")).toHaveTextContent(/Standard time 23:20 \(20 May\)/);
  await press("step-forward");
  expect(screen.getByLabelText(/^B: Day\. Yi-You/)).toBeTruthy();
  expect(useSelection.getState().selectedMs).toBe(selectedMs);
});

test.each([
  ["day", "/", Date.parse("2027-03-11T09:30:00Z")],
  ["month", "/upgrade", null],
])("in the free edition, B a %s on leads to %s", async (unit, path, selectedMs) => {
  const app = await renderApp("/bazi");
  await press("fill-B-now", `step-${unit}`, "step-forward", "show-B-on-daily");
  expect([app.getPathname(), useSelection.getState().selectedMs]).toEqual([path, selectedMs]);
});

test("a skipped day is named", async () => {
  enter("2011-12-30", "10:00", "Pacific/Apia");
  await renderApp("/bazi");
  expect(part("input-note-A")).toHaveTextContent(/30 Dec.*31 Dec/);
});

describe("the paid charts", () => {
  beforeEach(() => {
    device.edition = "paid";
  });

  test("luck pillars ask for the sex, keep it, and open a decade's years", async () => {
    fillSide("A", { kind: "record", id: await save("Li") });
    await renderApp("/bazi");
    expect(screen.queryByTestId("luck-A-0")).toBeNull();
    await press("luck-A-male");
    expect(useBirths.getState().value[0].sex).toBe("male");
    expect(part("luck-A")).toHaveTextContent(/7 y 8 m 24 d.*Forward.*Start of Autumn: 23 d 4 h 50 min/);
    expect(part("luck-A-3")).toHaveTextContent(/PresentAge 37–46 · 2026–2035Gui-Hai · Eating God/);
    await press("luck-A-3", "luck-year-2027");
    expect(part("luck-year-2027")).toHaveTextContent(/Present2027Ding-Wei · Seven Killings/);
    expect(part("luck-year-2027-reading")).toHaveTextContent(/Stem clashHour 癸 Gui – 2027 丁 Ding/);
  });

  test.each([
    ["2024-02-04", null, "month", /Yi-Chou.*Bing-Yin/],
    ["1990-05-20", "22:58", "day", /Yi-You.*Bing-Xu/],
  ])(
    "the doubt about %s %s is in the balance and on the %s pillar's sheet",
    async (date, time, unit, both) => {
      enter(date, time, "Asia/Shanghai");
      await renderApp("/bazi");
      expect(part("extra-balance")).toHaveTextContent(both);
      fireEvent.press(screen.getAllByLabelText(new RegExp(`^A: ${unit}\\.`, "i"))[0]);
      expect(await screen.findByTestId("pillar-sheet")).toHaveTextContent(both);
    },
  );

  test("the relationships within a chart stay with their person through a swap", async () => {
    fillSide("A", { kind: "record", id: await save("Li") });
    await renderApp("/bazi");
    await press("fill-B-now");
    await press("relations-A", "swap");
    expect(part("relations-B")).toBeChecked();
    expect(part("extra-relations")).toHaveTextContent(/B: Li/);
  });

  test("the line under the pair follows a step", async () => {
    // 己卯 丙子 戊午, against the same year and month with 己未 and then 庚申.
    enter("2000-01-01", null);
    fillSide("B", { kind: "entered", birth: { ...LI, date: "2000-01-02", time: null } });
    await renderApp("/bazi");
    expect(part("relation-summary")).toHaveTextContent(
      "A with B: Combination 1 · Harmony 1 · Clash 1 · Punishment 2 · Harm 1 · Destruction 1",
    );
    await press("step-forward");
    expect(part("relation-summary")).toHaveTextContent(
      "A with B: Harmony 1 · Clash 1 · Punishment 2 · Destruction 1",
    );
  });
});

test("a date typed over a patient's does not inherit their sex", async () => {
  fillSide("A", { kind: "record", id: await save("Li", { ...LI, sex: "male" }) });
  await renderApp("/bazi-slot?slot=A&view=date");
  expect(await screen.findByTestId("sex-male")).toBeChecked();
  await press("date-lunar");
  expect(part("sex-male")).toBeChecked();
  fireEvent.changeText(part("date-year"), "1990");
  expect(part("sex-unstated")).toBeChecked();
});

import { act, fireEvent, screen } from "expo-router/testing-library";
import { saveBirth } from "@/lib/stores/births.store";
import { changeSettings } from "@/lib/stores/settings.store";
import STORED from "@test/fixtures/stored-v1.json";
import { SAMPLE_DATA } from "@test/fixtures/userData";
import { device } from "@test/stand-ins/device";
import { fillDisk, mendStorage, storeTexts } from "@test/stand-ins/faultyStorage";
import { renderApp } from "./renderApp";

const [WANG] = SAMPLE_DATA.birthRecords;
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const search = () => screen.getByTestId("list-search");

async function open(path, birthRecords = STORED.birthRecords) {
  device.edition = "paid";
  await storeTexts({ birthRecords });
  await renderApp(path);
  await settle();
}

afterEach(mendStorage);

test.each([
  ["/records", "BaZi chart: 王小明", "/bazi"],
  ["/biorhythm-record", "Edit: 王小明", `/records/${WANG.id}`],
  ["/biorhythm-record", "Add a record", "/records/new"],
])("at %s, one tap on %j leads to %s", async (path, name, target) => {
  await open(path);
  fireEvent.press(screen.getByLabelText(name));
  await settle();
  expect(screen).toHavePathname(target);
});

test("a search stays while it finds the record just saved, and gives way when it does not", async () => {
  await open("/records");
  fireEvent.changeText(search(), "王");
  await act(() => saveBirth({ ...WANG, time: "12:00" }, WANG.id));
  expect(search()).toHaveDisplayValue("王");
  await act(() => saveBirth({ ...WANG, label: "Wang" }, WANG.id));
  expect(search()).toHaveDisplayValue("");
  expect(screen.getByText("Wang")).toBeTruthy();
});

test("a failed save is told again after its warning was closed", async () => {
  await open("/records");
  fillDisk();
  for (const longitude of [10, 20]) {
    await act(async () => changeSettings({ longitude }));
    await settle();
    expect(screen.getByTestId("storage-notice")).toHaveTextContent(/could not be saved/);
    fireEvent.press(screen.getByLabelText("Close"));
    expect(screen.queryByTestId("storage-notice")).toBeNull();
  }
});

test("an export of damaged records says that it holds only a part of them", async () => {
  await open("/backup", STORED.birthRecords.slice(0, -40));
  expect(screen.getByTestId("export-partial")).toHaveTextContent(/^Birth records.*could be read/);
});

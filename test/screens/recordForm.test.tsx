import { act, fireEvent, screen } from "expo-router/testing-library";
import { saveBirth, useBirths } from "@/lib/stores/births.store";
import { answerAlert, lastAlert } from "./alerts";
import { renderApp } from "./renderApp";

const LI = {
  label: "Li Wei",
  date: "1988-07-15",
  time: "10:30",
  timeZone: "Europe/Berlin",
  longitude: null,
  secondOccurrence: false,
};
const records = () => useBirths.getState().value;
const openForm = (date, time) => renderApp(`/records/new?date=${date}&time=${time}&timeZone=Europe/Berlin`);

async function saveAs(label) {
  fireEvent.changeText(screen.getByTestId("record-label"), label);
  await act(async () => fireEvent.press(screen.getByTestId("save-record")));
}

beforeEach(() => useBirths.commit(() => []));

test("the sex is saved only when it is given", async () => {
  await openForm("1988-07-15", "10:30");
  expect(screen.getByTestId("sex-unstated")).toBeChecked();
  fireEvent.press(screen.getByTestId("sex-female"));
  await saveAs("Mei");
  expect(records()).toMatchObject([{ label: "Mei", sex: "female" }]);
});

test.each([
  ["2027-03-10", "10:31", "Bo", "This time is still to come"],
  ["1988-07-15", "10:30", "li wei", "This record exists already"],
])("%s %s, %s, is saved only after a question", async (date, time, label, title) => {
  await saveBirth(LI);
  await openForm(date, time);
  await saveAs(label);
  expect(lastAlert().title).toBe(title);
  expect(records()).toHaveLength(1);
  await answerAlert("Save anyway");
  expect(records()).toHaveLength(2);
});

test("a twin is saved at once", async () => {
  await saveBirth(LI);
  await openForm("1988-07-15", "10:30");
  await saveAs("Li Na");
  expect(records()).toHaveLength(2);
});

test.each([
  [1, /keeps 3 records. Saved so far: 1/],
  [3, /All 3 records of this edition are in use/],
])("with %i records, the free form names its limit before anything is typed", async (count, text) => {
  for (let saved = 0; saved < count; saved++) await saveBirth(LI);
  await renderApp("/records/new");
  expect(screen.getByTestId("record-limit")).toHaveTextContent(text);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { renderApp } from "./renderApp";

test("a name that cannot be saved stays in the form, and is not shown as saved", async () => {
  await renderApp("/settings/channel-name/LU");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));
  fireEvent.changeText(screen.getByLabelText("Name"), "Lungs");
  fireEvent.press(screen.getByLabelText("Save"));
  expect(await screen.findByText(/The name could not be saved/)).toBeTruthy();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lungs");
  expect(await AsyncStorage.getItem("channelNames")).toBeNull();
});

test("a reset is refused while another channel has taken the default abbreviation", async () => {
  const entries = [
    { channelId: "LI", name: "Colon", abbr: "CO" },
    { channelId: "LR", name: "Liver", abbr: "Li" },
  ];
  await AsyncStorage.setItem("channelNames", JSON.stringify({ version: 1, entries }));
  await renderApp("/settings/channel-name/LI");
  fireEvent.press(screen.getByLabelText("Reset to Large Intestine (LI)"));
  expect(await screen.findByText(/Liver already shows as Li/)).toBeTruthy();
  expect(JSON.parse((await AsyncStorage.getItem("channelNames"))!).entries).toEqual(entries);
});

test("changing only the abbreviation leaves the name to the language", async () => {
  await renderApp("/settings/channel-name/LU");
  fireEvent.changeText(screen.getByLabelText("Abbreviation"), "LUN");
  fireEvent.press(screen.getByLabelText("Save"));
  await waitFor(async () =>
    expect(JSON.parse((await AsyncStorage.getItem("channelNames"))!).entries).toEqual([
      { channelId: "LU", abbr: "LUN" },
    ]),
  );
});

test("two channels cannot be given one name", async () => {
  await renderApp("/settings/channel-name/LU");
  fireEvent.changeText(screen.getByLabelText("Name"), " liver");
  fireEvent.press(screen.getByLabelText("Save"));
  expect(await screen.findByText("Another channel (LR) is already called Liver.")).toBeTruthy();
  expect(await AsyncStorage.getItem("channelNames")).toBeNull();
});

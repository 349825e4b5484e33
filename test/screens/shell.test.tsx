import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

test("the first launch follows the device's language", async () => {
  device.languageCode = "de";
  await renderApp("/more");
  expect(screen.getByText("Leitbahnen")).toBeTruthy();
});

test("the Upgrade sheet opens the paid edition's store page", async () => {
  jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp("/upgrade?feature=backup");
  fireEvent.press(screen.getByLabelText("Open the store page"));
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining("https://apps.apple.com/"));
});

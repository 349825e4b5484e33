import { renderRouter, screen } from "expo-router/testing-library";
import { showNow } from "@/lib/moment/selection.store";

/** Starts the whole app at a path and time, as a phone's bundle would, and waits for its first screen. */
export async function renderApp(initialUrl = "/", now = "2027-03-10T09:30:00Z") {
  showNow();
  jest.useFakeTimers({ now: new Date(now) });
  const app = renderRouter("src/app", { initialUrl });
  jest.setSystemTime(new Date(now));
  await screen.findAllByRole("heading");
  return app;
}

import { act, screen } from "expo-router/testing-library";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

const ROUTES = [
  ["/method?id=naZi", "Na Zi Fa"],
  ["/day-table", "Day table"],
  ["/finder?point=LU7", "Wed 10 Mar 2027"],
  ["/yi-jing", "Seasonal hexagram"],
  ["/hexagram", "Favourable hexagram"],
  ["/date-place", "Date & Place"],
  ["/channel/LU", "Lung"],
  ["/metronome", "Metronome"],
  ["/records/new", "Place"],
  ["/settings/language", "Language"],
  ["/settings/appearance", "Theme and Appearance"],
  ["/backup", "Backup"],
  ["/about", "About"],
];

/** Text that stands directly in a view. A browser shows it, but a phone reports an error. */
const bareTexts = (node, parentType?: string) =>
  typeof node === "string"
    ? parentType === "Text"
      ? []
      : [node]
    : (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) => bareTexts(child, node.type));

describe.each(["free", "paid"] as const)("with the phone's components, the %s edition", (edition) => {
  test.each(ROUTES)("draws %s", async (path, heading) => {
    device.edition = edition;
    await renderApp(path);
    expect(await screen.findByRole("heading", { name: heading })).toBeOnTheScreen();
    expect(bareTexts(screen.toJSON())).toEqual([]);
  });

  test("draws every tab ahead, and stays on Daily", async () => {
    device.edition = edition;
    const app = await renderApp("/");
    for (let tab = 0; tab < 6; tab++) await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByTestId("more-about", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByTestId("more-about")).toBeNull();
    expect(bareTexts(screen.toJSON())).toEqual([]);
    expect(app.getPathname()).toBe("/");
  });
});

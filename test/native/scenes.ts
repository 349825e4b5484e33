import { readdirSync } from "node:fs";
import backup from "@test/fixtures/backup-v1.json";

export interface Scene {
  readonly path: string;
  /** Test ids to press in turn. The screen is checked after each. */
  readonly taps?: readonly string[];
  readonly only?: "free" | "paid";
}

/** Every screen and sheet, named by its file. */
export const ROUTES = readdirSync("src/app", { recursive: true })
  .map((file) => String(file).replaceAll("\\", "/"))
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+html/.test(file))
  .map((file) => file.replace(/(\/index)?\.tsx$/, ""))
  .sort();

const CHARTS = ["fill-B-now", "fill-A-record", "record-row"];
const FINDER = "/finder?point=LU9";

/** How a route is reached and filled. One that is not listed is opened by its bare path. */
export const SCENES: Record<string, Scene[]> = {
  "(tabs)": [{ path: "/", taps: ["nextHour", "time-mode"] }],
  "(tabs)/bazi": [{ path: "/bazi", taps: CHARTS }],
  "(sheets)/bazi-luck": [{ path: "/bazi", taps: [...CHARTS, "luck-A-female", "luck-A-2"], only: "paid" }],
  "(sheets)/bazi-pillar": [{ path: "/bazi", taps: ["fill-A-now", "pillar-A-month"] }],
  "(sheets)/bazi-slot": [{ path: "/bazi", taps: ["fill-A-date", "date-lunar"] }],
  "(sheets)/course-visit": [{ path: FINDER, taps: ["view-course", "course-visit"] }],
  "(sheets)/date-place": [{ path: "/date-place", taps: ["mode-solar", "month-title"] }],
  "(sheets)/method": [{ path: "/method?id=ziWuLiuZhu" }],
  "(sheets)/send-visits": [{ path: FINDER, taps: ["send-opening"] }],
  "(sheets)/upgrade": [{ path: "/upgrade", only: "free" }],
  "+not-found": [{ path: "/nowhere" }],
  arrange: [{ path: "/", taps: ["arrange-daily", "hide-naZi"], only: "paid" }],
  "channel/[id]": [{ path: "/channel/SJ" }],
  "clinic-days": [{ path: "/clinic-days", taps: ["clinic-day-3", "day-own"] }],
  finder: [
    { path: "/finder" },
    { path: FINDER, taps: ["finder-filters", "visit-45", "clinic-hours", "clinic-break", "view-week"] },
  ],
  handover: [{ path: "/handover", only: "free" }],
  "point/[code]": [{ path: "/point/LU7" }],
  "records/[id]": [{ path: `/records/${backup.birthRecords[0].id}` }],
  "records/new": [{ path: "/records/new", taps: ["save-record", "zone"] }],
  "settings/channel-name/[id]": [{ path: "/settings/channel-name/SJ" }],
};

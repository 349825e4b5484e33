/** The calculation core's public face. It loads in plain Node, without React or Expo. */
export { baziChart } from "./bazi/chart";
export { luckPillars } from "./bazi/luck";
export { civilDateOfLunar, lunarDateOf } from "./calendar/lunar";
export { momentAt, resolveMoment } from "./calendar/moment";
export { fourPillars } from "./calendar/sexagenary";
export { solarTermMs } from "./calendar/solarTerms";
export { findOpenings } from "./methods/finder";
export { openPoints } from "./methods/openPoints";

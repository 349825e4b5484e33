export { DayTableScreen as default } from "@/components/daily/DayTableScreen";

export { DayTableScreen as default } from "@/components/daily/table/DayTableScreen";

export { DuringVisitScreen as default } from "@/components/finder/during/DuringVisitScreen";

export { ClinicDaysScreen as default } from "@/components/finder/search/ClinicDaysScreen";

export { RecordList as default } from "@/components/records/RecordList";

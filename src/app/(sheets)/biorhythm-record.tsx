export { RecordSheet as default } from "@/components/biorhythm/RecordSheet";

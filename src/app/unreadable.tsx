export { UnreadableScreen as default } from "@/components/backup/UnreadableScreen";

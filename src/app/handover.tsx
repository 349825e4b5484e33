export { HandoverScreen as default } from "@/components/backup/HandoverScreen";

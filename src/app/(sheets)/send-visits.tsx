export { SendSheet as default } from "@/components/finder/send/SendSheet";

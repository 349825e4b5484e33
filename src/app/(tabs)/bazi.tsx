export { BaziScreen as default } from "@/components/bazi/BaziScreen";

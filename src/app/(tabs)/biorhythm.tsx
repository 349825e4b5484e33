export { BiorhythmScreen as default } from "@/components/biorhythm/BiorhythmScreen";

import { createStoredStore } from "@/lib/persistence/createStoredStore";
import { METRONOME } from "@/lib/persistence/recordTypes";

export const useTempo = createStoredStore(METRONOME);

import { createStoredStore } from "@/lib/persistence/createStoredStore";
import { BIRTHS } from "@/lib/persistence/recordTypes";

export const useBirths = createStoredStore(BIRTHS);

import type { PersistentState } from "@/lib/persistence/createPersistentStore";
import { allowsWriting, type ReadTrouble } from "@/lib/persistence/readRecords";
import { useBirths } from "@/lib/stores/births.store";
import { useChannelNames } from "@/lib/stores/channelNames.store";
import { useGroupOrders } from "@/lib/stores/groupOrder.store";
import { useSettings } from "@/lib/stores/settings.store";
import { useTempo } from "@/lib/stores/tempo.store";

type Trouble = ReadTrouble | "unsaved";

export interface StorageTrouble {
  readonly kind: "settings" | "channelNames" | "groupOrders" | "metronome" | "birthRecords";
  readonly trouble: Trouble;
}

const troubleOf = ({ trouble, unsaved }: PersistentState<unknown>): Trouble | null =>
  unsaved && allowsWriting(trouble) ? "unsaved" : trouble;

export function useStorageTroubles(): StorageTrouble[] {
  const all = [
    { kind: "settings", trouble: useSettings(troubleOf) },
    { kind: "channelNames", trouble: useChannelNames(troubleOf) },
    { kind: "groupOrders", trouble: useGroupOrders(troubleOf) },
    { kind: "metronome", trouble: useTempo(troubleOf) },
    { kind: "birthRecords", trouble: useBirths(troubleOf) },
  ];
  return all.filter((entry): entry is StorageTrouble => entry.trouble !== null);
}

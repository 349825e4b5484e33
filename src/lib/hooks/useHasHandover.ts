import { useBirths } from "@/lib/stores/births.store";
import { useChannelNames } from "@/lib/stores/channelNames.store";

/** The user has saved something that a handover would carry. */
export function useHasHandover(): boolean {
  const hasBirths = useBirths(({ value }) => value.length > 0);
  const hasNames = useChannelNames(({ value }) => value.length > 0);
  return hasBirths || hasNames;
}

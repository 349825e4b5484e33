import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { flash } from "@/components/ui/FlashMessage";
import { dialMs } from "@/lib/core/calendar/civil";
import { momentAtWallClock } from "@/lib/core/calendar/moment";
import { parseLink } from "@/lib/core/input/link";
import { useT } from "@/lib/hooks/useT";
import { selectMoment } from "@/lib/moment/selectMoment";
import { useTimeBasis, useToday } from "@/lib/moment/useMoment";

/**
 * Follows a link such as /?date=2027-03-10&time=9:30, once. Until it has, the selection is still
 * another time's, and nothing of it may be shown.
 */
export function useLinkedMoment(): { isPending: boolean } {
  const t = useT();
  const basis = useTimeBasis();
  const today = useToday();
  const { date, time } = useLocalSearchParams();
  const isPending = date !== undefined || time !== undefined;
  useFocusEffect(() => {
    if (!isPending) return;
    // Deferred, because at launch the router takes no orders until the whole tree is mounted.
    const timer = setTimeout(() => {
      router.setParams({ date: undefined, time: undefined });
      const asked = parseLink({ date, time }, today);
      if (!asked) return flash(t("daily.badLink"), "alarm");
      const { instantMs, ambiguity } = momentAtWallClock(dialMs(asked), basis);
      selectMoment(instantMs, basis.timeZone, { skipped: ambiguity === "skipped" ? asked : null });
    });
    return () => clearTimeout(timer);
  });
  return { isPending };
}

import Crosshair from "lucide-react-native/icons/crosshair";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState, type ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Notice } from "@/components/ui/Notice";
import { pointOf } from "@/lib/core/channels/points";
import { methodsOpening, type Target } from "@/lib/core/methods/finder";
import type { SlotMethodId } from "@/lib/core/methods/slotMethods";
import { isLocked } from "@/lib/edition";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useSetting } from "@/lib/stores/settings.store";
import { ClinicFilter, WORK_WEEK } from "./ClinicFilter";
import { Disclosure } from "./Disclosure";
import { MethodFilter } from "./MethodFilter";
import { OpeningList } from "./OpeningList";
import { TargetPicker } from "./TargetPicker";

function useTargetWords(target: Target | null): { title: string; summary?: string } {
  const t = useT();
  const labels = useChannelLabel();
  if (!target) return { title: t("finder.lookFor") };
  if (target.kind === "channel") return { title: labels.name(target.id), summary: t("finder.anyPoint") };
  if (target.kind === "vessel")
    return { title: t(`terms.vessel.${target.id}`), summary: t("finder.byConfluentPoint") };
  const { pinyin, hanzi, channelId } = pointOf(target.id);
  return { title: `${labels.point(target.id)} ${pinyin}`, summary: `${hanzi} · ${labels.name(channelId)}` };
}

function useClinicSummary(): string {
  const t = useT();
  const format = useFormat();
  const weekdays = useSetting("clinicWeekdays");
  const hours = useSetting("clinicHours");
  const named = WORK_WEEK.filter((day) => weekdays.includes(day)).map((day) => format.shortWeekdays[day]);
  const days =
    named.length === WORK_WEEK.length ? t("finder.everyDay") : named.join(" ") || t("finder.noDay");
  return `${days} · ${hours ? `${hours.from}–${hours.to}` : t("finder.allDay")}`;
}

/** Answers "when is this open?". With a target to start from, the results come first. */
export function FinderScreen({ initialTarget }: { initialTarget: Target | null }): ReactElement {
  const t = useT();
  const [target, setTarget] = useState(initialTarget);
  const [unfolded, setUnfolded] = useState<"target" | "filters" | null>(initialTarget ? null : "target");
  const [chosenMethod, setChosenMethod] = useState<SlotMethodId | null>(null);
  const [withPaired, setWithPaired] = useState(false);
  const offered = useMemo(() => (target ? methodsOpening(target) : []), [target]);
  const method = offered.find((id) => id === chosenMethod) ?? null;
  const targetWords = useTargetWords(target);
  const clinicSummary = useClinicSummary();
  const fold = (part: "target" | "filters"): { open: boolean; onToggle: () => void; testID: string } => ({
    open: unfolded === part,
    onToggle: () => setUnfolded(unfolded === part ? null : part),
    testID: `finder-${part}`,
  });

  function pick(picked: Target): void {
    setTarget(picked);
    setUnfolded(null);
  }

  return (
    <ScreenFrame stacked title={t("finder.title")}>
      <Disclosure icon={Crosshair} {...targetWords} {...fold("target")}>
        <TargetPicker target={target} onPick={pick} />
      </Disclosure>
      {target && offered.length === 0 && <Notice text={t("finder.neverOpens")} />}
      {target && offered.length > 0 && (
        <>
          <Disclosure
            icon={SlidersHorizontal}
            title={t(method ? `daily.methods.${method}` : "finder.allMethods")}
            summary={clinicSummary}
            {...fold("filters")}
          >
            <MethodFilter
              offered={offered}
              chosen={method}
              onChoose={setChosenMethod}
              withPaired={withPaired}
              onPaired={setWithPaired}
            />
            <ClinicFilter />
          </Disclosure>
          <OpeningList
            key={`${target.id} ${method}`}
            target={target}
            method={method}
            withPaired={withPaired}
          />
        </>
      )}
      {isLocked("anyDate") && (
        <LockedRow
          feature="anyDate"
          title={t("finder.yearAhead")}
          subtitle={t("finder.freeLimits")}
          testID="locked-year"
        />
      )}
    </ScreenFrame>
  );
}

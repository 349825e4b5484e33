import Crosshair from "lucide-react-native/icons/crosshair";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Segments } from "@/components/ui/Segments";
import { MAX_TARGETS } from "@/lib/core/booking/linkedPoints";
import { pointOf } from "@/lib/core/channels/points";
import type { Target } from "@/lib/core/methods/targets";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import type { ChoiceProps } from "../useChoices";
import { useFinderWords } from "../useFinderWords";
import { Disclosure, type Folding } from "./Disclosure";
import { TargetPicker } from "./TargetPicker";

const COMBINATIONS = ["any", "all"] as const;

/** What to look for. Its row starts a new search; the plus adds to this one. */
export function TargetChoice({
  choices: { targets, together },
  choose,
  open,
  onUnfold,
}: ChoiceProps & Folding): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const words = useFinderWords();
  const [adding, setAdding] = useState(false);
  const several = targets.length > 1;

  function unfold(unfolded: boolean, toAdd: boolean): void {
    setAdding(toAdd);
    onUnfold(unfolded);
  }

  const without = (target: Target): Target[] => targets.filter(({ id }) => id !== target.id);
  const shortName = (target: Target): string =>
    target.kind === "point" ? labels.point(target.id) : words.target(target);

  function pick(target: Target): void {
    choose({ targets: adding ? [...without(target), target] : [target] });
    onUnfold(false);
    guardSecondTap();
  }

  function summary(): string | undefined {
    if (open && adding) return t("finder.addAnother", { most: MAX_TARGETS });
    if (targets.length !== 1) return undefined;
    const { kind, id } = targets[0];
    if (kind !== "point") return t(kind === "channel" ? "finder.anyPoint" : "finder.byConfluentPoint");
    return dotted(labels.words(id).gloss, labels.name(pointOf(id).channelId));
  }

  const names = targets.map(several ? shortName : words.target).join(together ? " + " : " / ");
  const add = !open && targets.length > 0 && (
    <Button
      variant="outline"
      icon={Plus}
      iconOnly
      label={t("finder.addAnother", { most: MAX_TARGETS })}
      disabled={targets.length >= MAX_TARGETS}
      className="mr-2.5"
      testID="add-target"
      onPress={() => unfold(true, true)}
    />
  );
  return (
    <>
      <Disclosure
        icon={Crosshair}
        title={targets.length > 0 ? names : t("finder.lookFor")}
        summary={summary()}
        action={add}
        open={open}
        testID="finder-target"
        onUnfold={(unfolded) => unfold(unfolded, false)}
      >
        <TargetPicker targets={targets} onPick={pick} />
      </Disclosure>
      {several && !open && (
        <View className="px-3.5 pb-1">
          <Segments
            label={t("finder.lookFor")}
            options={COMBINATIONS.map((value) => ({
              value,
              label: t(`finder.combine.${value}`),
              testID: `combine-${value}`,
            }))}
            selected={together ? "all" : "any"}
            onSelect={(value) => choose({ together: value === "all" })}
          />
          <ChipGroup role="group" label={t("finder.lookFor")}>
            {targets.map((target) => (
              <Chip
                key={target.id}
                role="button"
                icon={X}
                label={words.target(target)}
                spoken={t("finder.remove", { name: words.target(target) })}
                testID={`remove-${target.id}`}
                onPress={() => choose({ targets: without(target) })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

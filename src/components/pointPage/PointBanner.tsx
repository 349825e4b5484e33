import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { Tag } from "@/components/ui/Tag";
import { confluenceOf, pointOf } from "@/lib/core/channels/points";
import { SLOT_METHOD_IDS } from "@/lib/core/methods/slotMethods";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useClockText } from "@/lib/hooks/useClockText";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { PointCode } from "@/types/channel";
import { useOpeningWords } from "./useOpeningWords";
import type { ShownTimes } from "./usePointTimes";

function OpenState({ moment, isNow, current, everOpens, methods }: ShownTimes): ReactElement {
  const t = useT();
  const clock = useClockText(moment);
  const wordOpening = useOpeningWords();
  const time = `${useFormat().date(moment.clock.epochDay, "full")} ${clock.at(moment.instantMs)}`;
  const state = current.length > 0 ? "open" : "closed";
  const verdict = isNow ? t(`point.${state}Now`) : t(`point.${state}At`, { time });
  return (
    <View testID="point-state" className="gap-1 rounded-card bg-onHero/10 p-2.5">
      <View className="flex-row items-center gap-2">
        <Glyph icon={state === "open" ? CircleCheck : Clock} colour="onHero" />
        <Label variant={everOpens ? "title" : "body"} colour="onHero" className="flex-1">
          {everOpens ? verdict : t("finder.neverOpens")}
        </Label>
      </View>
      {current.map((opening) => (
        <Label key={opening.method} colour="onHero" testID={`point-open-${opening.method}`}>
          <Label variant="strong" colour="onHero">
            {clock.span(opening.window)}
          </Label>
          {` ${wordOpening(opening)}`}
        </Label>
      ))}
      {everOpens && state === "closed" && methods.length > 0 && methods.length < SLOT_METHOD_IDS.length && (
        <Label variant="caption" colour="onHero">
          {t("point.byMethods", { methods: methods.map((id) => t(`daily.methods.${id}`)).join(" · ") })}
        </Label>
      )}
    </View>
  );
}

/** A point's names and roles, and whether it is open at the selected time. */
export function PointBanner({ code, times }: { code: PointCode; times: ShownTimes }): ReactElement {
  const t = useT();
  const words = useChannelLabel().words(code);
  const { roles, element } = pointOf(code);
  const tags = [
    ...roles.map((role) => t(`terms.role.${role}`)),
    roles.includes("confluent") &&
      t("daily.opensVessel", { vessel: t(`terms.vessel.${confluenceOf(code).vessel}`) }),
    element && t(`terms.element.${element}`),
    times.inSeason && t("point.ofSeason"),
  ];
  return (
    <Spotlight testID="point-banner">
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Label variant="display" colour="onHero" hanzi={words.nameLeads}>
          {words.lead}
        </Label>
        <Label variant="figure" colour="onHero">
          {words.nameLeads ? words.code : words.name}
        </Label>
        <Label variant={words.nameLeads ? "body" : "figure"} colour="onHero" hanzi={!words.nameLeads}>
          {words.gloss}
        </Label>
      </View>
      {roles.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {tags.map((label) => label && <Tag key={label} label={label} colour="onHero" />)}
        </View>
      )}
      <OpenState {...times} />
    </Spotlight>
  );
}

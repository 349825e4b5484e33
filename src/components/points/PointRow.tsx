import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import type { ColourName } from "@/constants/palette";
import { pointOf } from "@/lib/core/channels/points";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import { openPoint } from "@/lib/navigation/openPoint";
import type { PointCode } from "@/types/channel";

interface PointRowProps {
  code: PointCode;
  /** What the point is for here, such as "Tonify" or "Source". */
  tag?: string;
  tagColour?: ColourName;
  /** Stands in place of the point's rank and element, after the channel's name. */
  detail?: string;
  /** The card's main point. */
  prominent?: boolean;
  codeTestID?: string;
}

/** A point's code, names, channel, rank and element. Tapping it opens the point's page. */
export function PointRow({
  code,
  tag,
  tagColour,
  detail,
  prominent,
  codeTestID,
}: PointRowProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const words = labels.words(code);
  const { channelId, roles, element } = pointOf(code);
  const facts = detail ?? roles.slice(0, 1).map((role) => t(`terms.role.${role}`))[0];
  const names = (
    <Label variant={words.nameLeads ? "caption" : "body"} hanzi={!words.nameLeads} className="shrink">
      <Label variant="strong" testID={words.nameLeads ? codeTestID : undefined}>
        {words.nameLeads ? words.code : words.name}
      </Label>
      {words.gloss && ` ${words.gloss}`}
    </Label>
  );
  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-70"
      onPress={() => openPoint(code)}
    >
      <Label
        variant={prominent ? "display" : "figure"}
        hanzi={words.nameLeads}
        testID={words.nameLeads ? undefined : codeTestID}
        maxFontSizeMultiplier={1.2}
        className={words.nameLeads ? "min-w-16" : "min-w-20"}
      >
        {words.lead}
      </Label>
      <View className="flex-1 border-l border-divider pl-2.5">
        {tag === undefined ? (
          names
        ) : (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            {names}
            <Tag label={tag} colour={tagColour} />
          </View>
        )}
        <Label variant="caption" colour="inkSoft">
          {dotted(labels.name(channelId), facts)}
          {element && detail === undefined && (
            <>
              {" · "}
              <Label variant="captionStrong" colour={element}>
                {t(`terms.element.${element}`)}
              </Label>
            </>
          )}
        </Label>
      </View>
    </Pressable>
  );
}

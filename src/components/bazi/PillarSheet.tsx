import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import { lifeStageOf, naYinOf, voidBranchesOf } from "@/lib/core/bazi/attributes";
import { pillarPinyin } from "@/lib/core/calendar/sexagenary";
import { channelOfBranch, channelOfStem } from "@/lib/core/channels/channels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { PillarUnit, SideId } from "@/types/bazi";
import type { ChannelId } from "@/types/channel";
import { SignTile } from "./SignTile";
import { useFilledSide } from "./useFilledSide";
import { natureOf, signOf, sideName, type Sign } from "./wording";

const SECTIONS = ["stem", "branch", "hidden", "naYin", "stage", "void"] as const;

interface Fact {
  readonly hanzi: string;
  readonly colour?: ColourName;
  readonly title: string;
  readonly lines: readonly string[];
}

function PillarDetail({ hanzi, colour, title, lines }: Fact): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <SignTile hanzi={hanzi} colour={colour} large />
      <View className="flex-1">
        <Label variant="strong">{title}</Label>
        {lines.map((line) => (
          <Label key={line} colour="inkSoft">
            {line}
          </Label>
        ))}
      </View>
    </View>
  );
}

interface PillarSheetProps {
  id: SideId;
  unit: PillarUnit;
  /** Which of an undecided unit's two pillars. */
  choice: number;
}

/** Everything that is read from one pillar, in full words. */
export function PillarSheet({ id, unit, choice }: PillarSheetProps): ReactElement {
  const t = useT();
  const channels = useChannelLabel();
  const side = useFilledSide(id);
  const pillar = side?.chart.pillars[unit][choice];
  if (!side || !pillar) return <Redirect href="/bazi" />;

  const [day] = side.chart.pillars.day;
  const naYin = naYinOf(pillar);
  const stage = lifeStageOf(day.stem, pillar.branch);
  const voids = voidBranchesOf(day);
  const voidSigns = voids.map((branch) => signOf("branch", branch));
  const channelLine = (channel: ChannelId): string =>
    t("bazi.pillar.channel", { name: channels.name(channel), abbr: channels.abbr(channel) });
  const signFact = (sign: Sign, ...lines: string[]): Fact => ({
    hanzi: sign.hanzi,
    colour: sign.element,
    title: `${sign.pinyin} · ${natureOf(t, sign)}`,
    lines,
  });

  const sections: Readonly<Record<(typeof SECTIONS)[number], readonly Fact[]>> = {
    stem: [
      signFact(
        signOf("stem", pillar.stem),
        t(`bazi.god.${pillar.god}`),
        channelLine(channelOfStem(pillar.stem)),
      ),
    ],
    branch: [signFact(signOf("branch", pillar.branch), channelLine(channelOfBranch(pillar.branch)))],
    hidden: pillar.hidden.map(({ stem, god }) => signFact(signOf("stem", stem), t(`bazi.god.${god}`))),
    naYin: [
      {
        hanzi: naYin.hanzi,
        colour: naYin.element,
        title: t("bazi.naYin").split("|")[naYin.image],
        lines: [],
      },
    ],
    stage: [
      {
        hanzi: stage.hanzi,
        title: t(`bazi.stage.${stage.id}`),
        lines: [t("bazi.pillar.stageOf", { stem: signOf("stem", day.stem).hanzi })],
      },
    ],
    void: [
      {
        hanzi: voidSigns.map(({ hanzi }) => hanzi).join(""),
        title: voidSigns.map(({ pinyin }) => pinyin).join(", "),
        lines: [t(voids.includes(pillar.branch) ? "bazi.pillar.isVoid" : "bazi.pillar.notVoid")],
      },
    ],
  };

  return (
    <RouteSheet testID="pillar-sheet" title={`${t(`terms.pillar.${unit}`)} · ${pillarPinyin(pillar)}`}>
      <Label colour="inkSoft">{t("bazi.side.named", { side: id, text: sideName(t, side) })}</Label>
      {SECTIONS.map((section) => (
        <View key={section} className="gap-2">
          <GroupHeading minor title={t(`bazi.pillar.${section}`)} />
          {sections[section].map((fact) => (
            <PillarDetail key={fact.hanzi} {...fact} />
          ))}
        </View>
      ))}
    </RouteSheet>
  );
}

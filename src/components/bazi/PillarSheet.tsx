import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import { lifeStageOf, naYinOf, voidBranchesOf } from "@/lib/core/bazi/attributes";
import { isInDoubt } from "@/lib/core/bazi/datedChart";
import type { Layer } from "@/lib/core/bazi/relations";
import { channelOfBranch, channelOfStem } from "@/lib/core/channels/channels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import type { PillarUnit, SideId } from "@/types/bazi";
import type { ChannelId } from "@/types/channel";
import { DoubtNotice } from "./ChartNotices";
import { SignTile } from "./SignTile";
import { shownPillars, useBorrowedMaster, useFilledSide } from "./useFilledSide";
import { natureOf, sideTitle, signOf, soundOf } from "./wording";

const SECTIONS = ["stem", "branch", "hidden", "naYin", "stage", "void"] as const;

interface Fact {
  readonly hanzi: string;
  readonly colour?: ColourName;
  /** The first that is not empty is the title. */
  readonly lines: readonly string[];
}

function PillarDetail({ hanzi, colour, lines }: Fact): ReactElement {
  const [title, ...details] = lines.filter(Boolean);
  return (
    <View className="flex-row items-center gap-3">
      <SignTile hanzi={hanzi} colour={colour} large />
      <View className="flex-1">
        <Label variant="strong">{title}</Label>
        {details.map((line) => (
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
  const format = useFormat();
  const borrowedMaster = useBorrowedMaster(id);
  const pillar = side && shownPillars(side.chart, borrowedMaster)[unit][choice];
  if (!side || !pillar) return <Redirect href="/bazi" />;

  const [day] = side.chart.pillars.day;
  const naYin = naYinOf(pillar);
  const master = borrowedMaster ?? day.stem;
  const branch = signOf("branch", pillar.branch);
  // Those who read characters get the name in their own forms as the title, and need no second copy.
  const { readsHan } = format;
  const stage = lifeStageOf(master, pillar.branch);
  const voids = voidBranchesOf(day);
  const channelLine = (channel: ChannelId): string =>
    t("bazi.pillar.channel", { name: channels.name(channel), abbr: channels.abbr(channel) });
  const signFact = (layer: Layer, index: number, ...lines: string[]): Fact => {
    const sign = signOf(layer, index);
    const title = dotted(soundOf(format, layer, index), natureOf(t, sign));
    return { hanzi: sign.hanzi, colour: sign.element, lines: [title, ...lines] };
  };

  const sections: Readonly<Record<(typeof SECTIONS)[number], readonly Fact[]>> = {
    stem: [
      signFact("stem", pillar.stem, t(`bazi.god.${pillar.god}`), channelLine(channelOfStem(pillar.stem))),
    ],
    branch: [signFact("branch", pillar.branch, channelLine(channelOfBranch(pillar.branch)))],
    hidden: pillar.hidden.map(({ stem, god }) => signFact("stem", stem, t(`bazi.god.${god}`))),
    naYin: [
      {
        hanzi: readsHan ? naYin.hanzi.slice(-1) : naYin.hanzi,
        colour: naYin.element,
        lines: [t("bazi.naYin").split("|")[naYin.image]],
      },
    ],
    stage: [
      {
        hanzi: readsHan ? branch.hanzi : stage.hanzi,
        lines: [
          t(`bazi.stage.${stage.id}`),
          t("bazi.pillar.stageOf", { stem: signOf("stem", master).hanzi }),
        ],
      },
    ],
    void: [
      {
        hanzi: voids.map((index) => signOf("branch", index).hanzi).join(""),
        lines: [
          readsHan ? "" : voids.map(format.branchSound).join(", "),
          t(voids.includes(pillar.branch) ? "bazi.pillar.isVoid" : "bazi.pillar.notVoid"),
        ],
      },
    ],
  };

  return (
    <RouteSheet testID="pillar-sheet" title={dotted(t(`terms.pillar.${unit}`), format.pillar(pillar))}>
      {/* Another day pillar would change every pillar's gods, stage and voids. */}
      {isInDoubt(side.chart, unit) || isInDoubt(side.chart, "day") ? (
        <DoubtNotice side={side} testID="pillar-doubt" />
      ) : (
        <Label colour="inkSoft">{sideTitle(t, format, side)}</Label>
      )}
      {borrowedMaster !== null && (
        <Label variant="strong">{t("bazi.against.note", { stem: format.stem(master) })}</Label>
      )}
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

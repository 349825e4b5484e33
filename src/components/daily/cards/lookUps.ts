/** The tables that more than one method's sheet prints. They come from the core, and so cannot differ from the cards. */
import { BRANCHES, CHANNELS, SHU_RANKS, STEMS } from "@/constants/tradition";
import { range } from "@/lib/core/arithmetic";
import { clockTimeOf, readingOf } from "@/lib/core/calendar/civil";
import { DOUBLE_HOURS } from "@/lib/core/calendar/windows";
import { channelOfStem } from "@/lib/core/channels/channels";
import { findPoint } from "@/lib/core/channels/points";
import { CLOSING_STEP, COMBINING_DISTANCE, firstBranchOf, stepPoints } from "@/lib/core/methods/chain";
import { yanStepPoints } from "@/lib/core/methods/yan";
import type { OpenPoint } from "@/types/method";
import type { School } from "@/types/school";
import type { Wording } from "../wording";
import type { LookUp } from "./group";

/** Points that open together: "ST43 + GB40". */
export function together({ labels }: Wording, points: readonly OpenPoint[]): string {
  return points.map(({ code }) => labels.point(code)).join(" + ");
}

export function stemRows({ format }: Wording, value: (stem: number) => string): LookUp["rows"] {
  return STEMS.map((_, stem) => [format.stem(stem), value(stem)]);
}

/** A row for each double hour, with the reading at which it starts. */
export function hourRows({ format }: Wording, value: (branch: number) => string): LookUp["rows"] {
  return BRANCHES.map((_, branch) => [
    `${clockTimeOf(readingOf(DOUBLE_HOURS.startOf(branch)).msOfDay)} ${format.branch(branch)}`,
    value(branch),
  ]);
}

export function chainTable(wording: Wording, naJia: School["naJia"]): LookUp {
  const { t, format } = wording;
  const pointsOf = naJia === "yan" ? yanStepPoints : stepPoints;
  return {
    title: t("daily.lookUps.chains", { school: t(`school.naJia.${naJia}`) }),
    note: t("daily.lookUps.chainsNote"),
    rows: stemRows(wording, (stem) =>
      t("daily.pair", {
        name: format.branch(firstBranchOf(stem)),
        value: range(CLOSING_STEP + 1)
          .map((step) => together(wording, pointsOf({ stem, step })))
          .join(" → "),
      }),
    ),
  };
}

export function combiningTable({ t, format, labels }: Wording): LookUp {
  return {
    title: t("daily.lookUps.combining"),
    rows: range(COMBINING_DISTANCE).map((first) => {
      const stems = [first, first + COMBINING_DISTANCE];
      return [
        stems.map(format.stem).join(" + "),
        stems.map((stem) => labels.name(channelOfStem(stem))).join(" + "),
      ];
    }),
  };
}

export function shuTable({ t, labels }: Wording): LookUp {
  return {
    title: SHU_RANKS.map((rank) => t(`terms.role.${rank}`)).join(" · "),
    rows: CHANNELS.map((channel) => [
      labels.name(channel),
      SHU_RANKS.map((rank) => labels.point(findPoint(channel, rank))).join(" · "),
    ]),
  };
}

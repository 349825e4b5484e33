import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import { purposeOf } from "@/lib/i18n/purpose";
import type { OpenPoint, PointUse } from "@/types/method";
import { useReckoning } from "./Reckoning";

export const USE_COLOURS: Partial<Record<PointUse, ColourName>> = {
  reduce: "reduce",
  tonify: "good",
  fill: "caution",
};

export const POINT_MARKS = {
  shared: { colour: "onBrand", className: "rounded-tag bg-note" },
  booked: { colour: "onBrand", className: "rounded-tag bg-brand" },
} as const;

/** Nested text takes no padding on phones, so a marked point is set between spaces. */
export const padded = (text: string): string => `\u00a0${text}\u00a0`;

const styles = StyleSheet.create({ ownRow: { width: "100%" }, inRow: { maxWidth: "100%" } });

interface PointMentionProps {
  point: OpenPoint;
  large?: boolean;
  /** Takes a row of its own, with the name after a code. A name that leads is always followed by its code. */
  named?: boolean;
  mark?: keyof typeof POINT_MARKS;
  codeTestID?: string;
}

/** A point and its purpose as one run of text. */
export function PointMention({ point, large, named, mark, codeTestID }: PointMentionProps): ReactElement {
  const { t, labels } = useReckoning();
  const { lead, code, name, nameLeads } = labels.words(point.code);
  const purpose = purposeOf(t, point);
  const colour = USE_COLOURS[point.use];
  const variant = large ? "heading" : "strong";
  const leadTestID = nameLeads ? undefined : codeTestID;
  return (
    <Label variant={variant} style={named ? styles.ownRow : styles.inRow}>
      {mark || leadTestID ? (
        <Label variant={variant} testID={leadTestID} {...(mark && POINT_MARKS[mark])}>
          {mark ? padded(lead) : lead}
        </Label>
      ) : (
        lead
      )}
      {(nameLeads || named) && " "}
      {nameLeads ? (
        <Label variant="caption" testID={codeTestID}>
          {code}
        </Label>
      ) : (
        named && <Label>{name}</Label>
      )}
      {purpose && (
        <Label variant={colour ? "captionStrong" : "caption"} colour={colour ?? "inkSoft"}>
          {` ${purpose}`}
        </Label>
      )}
    </Label>
  );
}

import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Label } from "@/components/ui/Label";
import { openPoint } from "@/lib/navigation/openPoint";
import type { OpenPoint } from "@/types/method";
import { useReckoning } from "../Reckoning";

export interface StripCell {
  readonly points: readonly OpenPoint[];
  readonly when: string;
  /** Filled when it holds now, outlined when it comes next. */
  readonly mark?: "now" | "next";
  readonly codeTestID?: string;
}

const SURFACES = {
  now: "border-brand bg-brand",
  next: "border-brand bg-wash",
  plain: "border-divider bg-panel",
};

/** A run of openings with their times. Long runs take three to a row. */
export function OpeningStrip({ cells }: { cells: readonly StripCell[] }): ReactElement {
  const { labels } = useReckoning();
  const width = cells.length > 5 ? "min-w-[32%]" : "min-w-11";
  return (
    <View className="flex-row flex-wrap gap-1">
      {cells.map(({ points: [main, ...others], when, mark, codeTestID }, index) => {
        const { lead, code, nameLeads } = labels.words(main.code);
        const soft = mark === "now" ? "onBrand" : "inkSoft";
        return (
          <Pressable
            key={index}
            role="button"
            aria-current={mark === "now" ? "time" : undefined}
            className={`min-h-11 grow items-center justify-center rounded-small border px-0.5 py-1 active:opacity-70 ${width} ${SURFACES[mark ?? "plain"]}`}
            onPress={() => openPoint(main.code)}
          >
            <Label
              variant="strong"
              colour={mark === "now" ? "onBrand" : "ink"}
              testID={nameLeads ? undefined : codeTestID}
            >
              {lead}
            </Label>
            {nameLeads && (
              <Label variant="caption" colour={soft} testID={codeTestID}>
                {code}
              </Label>
            )}
            <Label variant="caption" colour={soft} className="text-center">
              {[...others.map((other) => `+${labels.point(other.code)}`), when].join("\n")}
            </Label>
          </Pressable>
        );
      })}
    </View>
  );
}

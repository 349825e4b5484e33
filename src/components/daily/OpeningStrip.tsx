import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Label } from "@/components/ui/Label";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { openPoint } from "@/lib/navigation/openPoint";
import type { OpenPoint } from "@/types/method";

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
  const labels = useChannelLabel();
  const basis = cells.length > 5 ? "basis-[30%]" : "basis-auto";
  return (
    <View className="flex-row flex-wrap gap-1">
      {cells.map(({ points: [main, ...sources], when, mark, codeTestID }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-current={mark === "now" ? "time" : undefined}
          className={`min-h-11 min-w-11 grow items-center justify-center rounded-small border px-0.5 py-1 active:opacity-70 ${basis} ${SURFACES[mark ?? "plain"]}`}
          onPress={() => openPoint(main.code)}
        >
          <Label variant="strong" colour={mark === "now" ? "onBrand" : "ink"} testID={codeTestID}>
            {labels.point(main.code)}
          </Label>
          <Label variant="caption" colour={mark === "now" ? "onBrand" : "inkSoft"} className="text-center">
            {[...sources.map(({ code }) => `+${labels.point(code)}`), when].join("\n")}
          </Label>
        </Pressable>
      ))}
    </View>
  );
}

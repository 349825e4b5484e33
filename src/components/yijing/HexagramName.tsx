import type { ReactElement } from "react";
import { Label, type LabelProps } from "@/components/ui/Label";
import type { Hexagram } from "@/types/hexagram";

/** "11 Tài 泰", where only plain text will do. It does not break across lines. */
export function nameOf({ number, pinyin, hanzi }: Hexagram): string {
  return [number, pinyin, hanzi].join("\u00a0");
}

export function HexagramName({ hexagram, ...label }: { hexagram: Hexagram } & LabelProps): ReactElement {
  return (
    <Label variant="strong" {...label}>
      {hexagram.number} {hexagram.pinyin} <Label hanzi>{hexagram.hanzi}</Label>
    </Label>
  );
}

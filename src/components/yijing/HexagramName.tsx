import type { ReactElement } from "react";
import { Label, type LabelProps } from "@/components/ui/Label";
import type { Hexagram } from "@/types/hexagram";

/** "11 Tài 泰", where only plain text will do. */
export function nameOf({ number, pinyin, hanzi }: Hexagram): string {
  return `${number} ${pinyin} ${hanzi}`;
}

export function HexagramName({ hexagram, ...label }: { hexagram: Hexagram } & LabelProps): ReactElement {
  return (
    <Label variant="strong" {...label}>
      {hexagram.number} {hexagram.pinyin} <Label hanzi>{hexagram.hanzi}</Label>
    </Label>
  );
}

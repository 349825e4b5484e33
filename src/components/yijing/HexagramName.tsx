import type { ReactElement } from "react";
import { Label, type LabelProps } from "@/components/ui/Label";
import type { Hexagram } from "@/types/hexagram";

/** "11 Tài 泰", where only plain text will do. The number stays with the name. */
export function nameOf({ number, pinyin, hanzi }: Hexagram): string {
  return `${number}\u00a0${pinyin} ${hanzi}`;
}

export function HexagramName({ hexagram, ...label }: { hexagram: Hexagram } & LabelProps): ReactElement {
  return (
    <Label variant="strong" {...label}>
      {hexagram.number} {hexagram.pinyin} <Label hanzi>{hexagram.hanzi}</Label>
    </Label>
  );
}

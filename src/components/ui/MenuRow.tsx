import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { Footnote } from "./Footnote";
import { Glyph, type Icon } from "./Glyph";
import { IconTile } from "./IconTile";
import { Label } from "./Label";

interface MenuRowProps extends Omit<PressableProps, "children"> {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Stands in place of the chevron; null leaves it out. */
  trailing?: ReactNode;
}

/** A tappable row that is a card of its own. */
export function MenuRow({ title, subtitle, icon, leading, trailing, ...props }: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-14 flex-row items-center gap-3 rounded-card border border-divider bg-panel px-3.5 py-2.5 active:opacity-70"
      {...props}
    >
      {icon ? <IconTile icon={icon} /> : leading}
      <View className="flex-1">
        <Label variant="strong">{title}</Label>
        {subtitle !== undefined && <Footnote>{subtitle}</Footnote>}
      </View>
      {trailing === undefined ? <Glyph icon={ChevronRight} colour="inkSoft" /> : trailing}
    </Pressable>
  );
}

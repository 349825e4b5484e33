import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph, type Icon } from "@/components/ui/Glyph";
import { IconTile } from "@/components/ui/IconTile";
import { Label } from "@/components/ui/Label";

export interface Folding {
  open: boolean;
  onUnfold: (open: boolean) => void;
}

interface DisclosureProps extends Folding {
  icon: Icon;
  title: string;
  summary?: string;
  /** A button at the trailing edge. */
  action?: ReactNode;
  /** Draws a line above, for a card's later rows. */
  divided?: boolean;
  testID: string;
  children: ReactNode;
}

/** A row of a flush card: a choice that folds down to one line, so that the results stay in view. */
export function Disclosure({
  icon,
  title,
  summary,
  action,
  divided,
  open,
  onUnfold,
  testID,
  children,
}: DisclosureProps): ReactElement {
  return (
    <>
      <View className={`flex-row items-center ${divided ? "border-t border-divider" : ""}`}>
        <Pressable
          role="button"
          aria-expanded={open}
          testID={testID}
          className="min-h-14 flex-1 flex-row items-center gap-3 px-3.5 py-2 active:opacity-70"
          onPress={() => onUnfold(!open)}
        >
          <IconTile icon={icon} />
          <View className="flex-1">
            <Label variant="title">{title}</Label>
            {summary !== undefined && <Footnote>{summary}</Footnote>}
          </View>
          <Glyph icon={open ? ChevronUp : ChevronDown} colour="inkSoft" />
        </Pressable>
        {action}
      </View>
      {open && <View className="gap-2.5 px-3.5 pb-3.5 pt-1">{children}</View>}
    </>
  );
}

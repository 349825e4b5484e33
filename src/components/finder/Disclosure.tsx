import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph, type Icon } from "@/components/ui/Glyph";
import { IconTile } from "@/components/ui/IconTile";
import { Label } from "@/components/ui/Label";

interface DisclosureProps {
  icon: Icon;
  title: string;
  summary?: string;
  open: boolean;
  onToggle: () => void;
  testID: string;
  children: ReactNode;
}

/** A choice that folds down to one line, so that the results stay in view. */
export function Disclosure({
  icon,
  title,
  summary,
  open,
  onToggle,
  testID,
  children,
}: DisclosureProps): ReactElement {
  return (
    <Card flush>
      <Pressable
        role="button"
        aria-expanded={open}
        testID={testID}
        className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-70"
        onPress={onToggle}
      >
        <IconTile icon={icon} />
        <View className="flex-1">
          <Label variant="title">{title}</Label>
          {summary !== undefined && <Footnote>{summary}</Footnote>}
        </View>
        <Glyph icon={open ? ChevronUp : ChevronDown} colour="inkSoft" />
      </Pressable>
      {open && <View className="gap-1 px-3.5 pb-3.5">{children}</View>}
    </Card>
  );
}

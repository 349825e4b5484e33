import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Label } from "@/components/ui/Label";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { openPoint } from "@/lib/navigation/openPoint";
import type { PointCode } from "@/types/channel";

interface PointCellProps {
  code: PointCode;
  caption: string;
  codeTestID?: string;
}

/** A lesser point, two to a row. */
export function PointCell({ code, caption, codeTestID }: PointCellProps): ReactElement {
  const words = useChannelLabel().words(code);
  return (
    <Pressable
      role="button"
      className="min-h-11 w-1/2 justify-center py-0.5 pr-1.5 active:opacity-70"
      onPress={() => openPoint(code)}
    >
      <Label variant={words.nameLeads ? "title" : "caption"} hanzi={words.nameLeads}>
        {words.nameLeads && `${words.name} `}
        <Label variant={words.nameLeads ? "caption" : "title"} testID={codeTestID}>
          {words.code}
        </Label>
        {!words.nameLeads && ` ${words.name}`}
      </Label>
      <Label variant="caption" colour="inkSoft">
        {words.nameLeads ? caption : `${words.gloss} · ${caption}`}
      </Label>
    </Pressable>
  );
}

import { memo, type ReactElement } from "react";
import { Pressable } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { pointOf } from "@/lib/core/channels/points";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { openPoint } from "@/lib/navigation/openPoint";
import type { PointCode } from "@/types/channel";

interface PointCellProps {
  code: PointCode;
  caption: string;
  codeTestID?: string;
}

/** A lesser point, two to a row. */
export const PointCell = memo(function PointCell({
  code,
  caption,
  codeTestID,
}: PointCellProps): ReactElement {
  const labels = useChannelLabel();
  const { pinyin, hanzi } = pointOf(code);
  return (
    <Pressable
      role="button"
      className="min-h-11 w-1/2 justify-center py-0.5 pr-1.5 active:opacity-70"
      onPress={() => openPoint(code)}
    >
      <Label variant="caption">
        <Label variant="title" testID={codeTestID}>
          {labels.point(code)}
        </Label>
        {` ${pinyin}`}
      </Label>
      <Footnote>{`${hanzi} · ${caption}`}</Footnote>
    </Pressable>
  );
});

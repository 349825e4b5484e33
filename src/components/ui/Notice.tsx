import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Announcement } from "./Announcement";
import { Glyph } from "./Glyph";
import { Label } from "./Label";

/** Solid, since the page's blue would muddy a tint. */
const GROUNDS = { note: "bg-wash", caution: "bg-cautionWash", alarm: "bg-alarmWash" };

interface NoticeProps {
  colour?: keyof typeof GROUNDS;
  title?: string;
  text: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ colour = "note", title, text, children, testID }: NoticeProps): ReactElement {
  return (
    <View
      role={colour === "note" ? "status" : "alert"}
      testID={testID}
      className={`flex-row gap-2.5 rounded-card border p-3 ${GROUNDS[colour]} border-${colour}/25`}
    >
      <Glyph icon={colour === "note" ? Info : TriangleAlert} colour={colour} />
      <View className="flex-1 items-start gap-1.5">
        {title !== undefined && <Label variant="strong">{title}</Label>}
        <Label>{text}</Label>
        {children}
      </View>
      {colour !== "note" && <Announcement text={title === undefined ? text : `${title}\n${text}`} />}
    </View>
  );
}

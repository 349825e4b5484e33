import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import type { Group } from "./group";
import type { Viewport } from "./viewport";

interface GroupFrameProps extends Group {
  viewport: Viewport;
  drawn: boolean;
  /** How tall the group was when it was last drawn. */
  lastHeight?: number;
  /** How far a drag has moved the group. Undefined outside a drag. */
  shift?: number;
  held: boolean;
  onGrip: (id: string, event: GestureResponderEvent) => void;
}

const USUAL_HEIGHT = 240;
/** A card's heading row lifts it although it is a button. The icon at its end stays only a button. */
const HEADING = { height: 56, iconWidth: 44 };
/** A browser must not scroll after a group that the drop moves. */
const IN_DRAG = "web:[overflow-anchor:none] web:cursor-grabbing web:motion-safe:transition-transform";

/** A group's place in the column. Far out of view it holds only the heading and the height. */
export function GroupFrame({
  id,
  title,
  titled,
  content,
  estimatedHeight = USUAL_HEIGHT,
  viewport,
  drawn,
  lastHeight,
  shift,
  held,
  onGrip,
}: GroupFrameProps): ReactElement {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    viewport.attachGroup(id, view.current);
    return () => viewport.attachGroup(id, null);
  }, [viewport, id]);

  /** Never claims the touch. A view is asked only about touches that no control inside it has claimed. */
  function grip(event: GestureResponderEvent): false {
    onGrip(id, event);
    return false;
  }

  function gripHeading(event: GestureResponderEvent): false {
    if (titled || !view.current) return false;
    const { top, right } = view.current.getBoundingClientRect();
    const { pageX, pageY } = event.nativeEvent;
    return pageY <= top + HEADING.height && pageX < right - HEADING.iconWidth && grip(event);
  }

  const heading = <GroupHeading title={title} />;
  return (
    <View
      ref={view}
      testID={`group-${id}`}
      className={`web:select-none ${titled ? "gap-2 pt-1" : ""} ${shift === undefined ? "" : IN_DRAG}`}
      style={{
        height: drawn ? undefined : (lastHeight ?? estimatedHeight),
        ...(shift !== undefined && { transform: [{ translateY: shift }] }),
      }}
      onStartShouldSetResponderCapture={gripHeading}
      onStartShouldSetResponder={grip}
    >
      {titled && heading}
      {drawn && content}
      {!drawn && (
        <Card flush className="flex-1 px-3.5 pt-3">
          {!titled && heading}
        </Card>
      )}
      {held && (
        <View className="absolute -inset-1.5 rounded-feature border-2 border-dashed border-brand bg-canvas/60" />
      )}
    </View>
  );
}

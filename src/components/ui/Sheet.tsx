import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_GAP, CONTENT_MAX_WIDTH, GUTTER } from "@/constants/scales";
import { Button } from "./Button";
import { Label } from "./Label";
import { SheetPanel } from "./SheetPanel";

/** True inside a sheet, where text fields must tell it about the keyboard. */
export const InSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** For content that scrolls itself into view. */
  scroller?: { ref: Ref<BottomSheetScrollViewMethods>; onLayout: ViewProps["onLayout"] };
  /** The sheet has slid in. */
  onOpened?: () => void;
  children: ReactNode;
  testID?: string;
}

const styles = StyleSheet.create({
  content: {
    padding: GUTTER,
    gap: CARD_GAP,
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: "center",
  },
});

/** A bottom sheet that fills its route. */
export function Sheet({
  title,
  closeLabel,
  onClose,
  footer,
  scroll = true,
  scroller,
  onOpened,
  children,
  testID,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Until the sheet has measured itself it has no height, and a list in it would draw every row.
  const { height: maxHeight } = useWindowDimensions();
  return (
    // Dragging the content would lock its scroll position during the slide, and could discard a form.
    <SheetPanel dragsByContent={scroll && scroller === undefined} onOpened={onOpened} onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        testID={testID}
        className="flex-1"
        style={{ maxHeight, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 border-b border-divider pb-1 pl-3.5 pr-1.5">
          <Label variant="heading" level={1} className="flex-1">
            {title}
          </Label>
          <Button variant="bare" icon={X} iconOnly label={closeLabel} onPress={onClose} />
        </View>
        <InSheetContext value>
          {scroll ? (
            <BottomSheetScrollView
              {...scroller}
              focusable
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </BottomSheetScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && (
            <View className="border-t border-divider">
              <View style={styles.content}>{footer}</View>
            </View>
          )}
        </InSheetContext>
      </View>
    </SheetPanel>
  );
}

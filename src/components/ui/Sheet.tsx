import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_GAP, CONTENT_MAX_WIDTH, GUTTER } from "@/constants/scales";
import { Button } from "./Button";
import { Label } from "./Label";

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

const SNAP_POINTS = ["92%"];
const SLIDE = { duration: 220 };

const styles = StyleSheet.create({
  content: {
    padding: GUTTER,
    gap: CARD_GAP,
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: "center",
  },
});

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  // The close button does the same for screen readers, in their language.
  return (
    <View aria-hidden pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.45}
        accessible={false}
      />
    </View>
  );
}

function Ground(): ReactElement {
  return <View className="absolute bottom-0 left-0 right-0 top-0 rounded-t-sheet bg-panel" />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pt-2.5">
      <View className="h-1 w-9 rounded-full bg-divider" />
    </View>
  );
}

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
    <BottomSheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      // Dragging the content would lock its scroll position during the slide, and could discard a form.
      enableContentPanningGesture={scroller === undefined}
      // Otherwise the sheet has a margin below the screen, into which a browser scrolls on focus.
      overDragResistanceFactor={0}
      animationConfigs={SLIDE}
      topInset={insets.top}
      keyboardBehavior="fillParent"
      keyboardBlurBehavior="restore"
      backdropComponent={Scrim}
      backgroundComponent={Ground}
      handleComponent={Handle}
      // As one accessible element, the sheet would hide its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onChange={(index) => index === 0 && onOpened?.()}
      onClose={onClose}
    >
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
    </BottomSheet>
  );
}

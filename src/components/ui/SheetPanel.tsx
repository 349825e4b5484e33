import BottomSheet, {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { guardSecondTap } from "@/lib/navigation/tapGuard";

interface SheetPanelProps {
  /** Whether a drag on the content moves the sheet, as one on the handle does. */
  dragsByContent: boolean;
  onOpened?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Of the height below the status bar. */
const HEIGHT_PERCENT = 92;
const SNAP_POINTS = [`${HEIGHT_PERCENT}%`];
const SLIDE = { duration: 220 };

/** Only the strip that stays in view closes the sheet, so a tap where it is about to arrive does not. */
function Scrim(props: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // The close button does the same for screen readers, in their language.
  return (
    <View aria-hidden pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.45}
        pressBehavior="none"
        accessible={false}
      />
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        style={{ height: height - ((height - top) * HEIGHT_PERCENT) / 100 }}
        onPress={() => {
          guardSecondTap();
          close();
        }}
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

/** The sliding surface of a `Sheet`, over its scrim. */
export function SheetPanel({ dragsByContent, onOpened, onClose, children }: SheetPanelProps): ReactElement {
  const { top } = useSafeAreaInsets();
  // A phone presses what the finger came down on. A browser clicks what has slid under it by the time
  // that it lifts, so there the content is covered until it rests.
  const [isCovered, setCovered] = useState(Platform.OS === "web");
  function settle(index: number): void {
    if (index !== 0) return;
    setCovered(false);
    onOpened?.();
  }
  return (
    <GestureHandlerRootView>
      <BottomSheet
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableContentPanningGesture={dragsByContent}
        // Otherwise the sheet has a margin below the screen, into which a browser scrolls on focus.
        overDragResistanceFactor={0}
        animationConfigs={SLIDE}
        topInset={top}
        keyboardBehavior="fillParent"
        keyboardBlurBehavior="restore"
        backdropComponent={Scrim}
        backgroundComponent={Ground}
        handleComponent={Handle}
        // As one accessible element, the sheet would hide its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onChange={settle}
        onClose={onClose}
      >
        {children}
        {isCovered && <View testID="sheet-sliding" style={StyleSheet.absoluteFill} />}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_GAP, CONTENT_MAX_WIDTH, GUTTER } from "@/constants/scales";
import { useMetronome } from "@/lib/stores/tempo.store";
import { Masthead, type MastheadProps } from "./Masthead";
import { MetronomeBar } from "./MetronomeBar";
import { StorageNotices } from "./StorageNotices";

interface ScreenFrameProps extends MastheadProps {
  /** False when the content brings its own scroller; give that `COLUMN` as its content style. */
  scroll?: boolean;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False on the metronome's own screen. */
  metronomeBar?: boolean;
  children: ReactNode;
}

/** The padded, centred column in which a screen's cards stand. */
export const COLUMN: ViewStyle = {
  padding: GUTTER,
  width: "100%",
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: "center",
};

export const SPACED_COLUMN: ViewStyle = { ...COLUMN, gap: CARD_GAP };

/** Every screen: the top bar, storage warnings, safe areas, scrolling and room for the keyboard. */
export function ScreenFrame({
  scroll = true,
  footer,
  metronomeBar = true,
  children,
  ...masthead
}: ScreenFrameProps): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const hasBar = useMetronome(({ run }) => metronomeBar && run !== null);
  const lowestGround = footer ? "bg-panel" : hasBar ? "bg-wash" : "bg-canvas";
  return (
    <View className="flex-1 bg-canvas" style={{ paddingLeft: left, paddingRight: right }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Masthead {...masthead} />
        <View role="main" className="flex-1">
          <StorageNotices />
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={SPACED_COLUMN}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {hasBar && <MetronomeBar />}
          {footer && (
            <View className="border-t border-divider bg-panel">
              <View style={SPACED_COLUMN}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      {/* Under a tab, the tab bar keeps clear of the home bar. */}
      {masthead.stacked && (
        <View testID="home-bar-ground" className={lowestGround} style={{ height: bottom }} />
      )}
    </View>
  );
}

import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { InSheetContext } from "@/components/ui/Sheet";
import { Overlay } from "@/components/ui/Overlay";
import { useT } from "@/lib/hooks/useT";

interface SearchPageProps {
  title: string;
  onClose: () => void;
  /** A search field and its matches. */
  children: ReactNode;
}

const CONTENT: ViewStyle = { ...COLUMN, gap: 8 };

/**
 * Covers a form while it searches. The matches stay above the keyboard, and the form cannot be
 * saved with a place that was typed but never chosen.
 */
export function SearchPage({ title, onClose, children }: SearchPageProps): ReactElement {
  const t = useT();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Overlay title={title} onClose={onClose}>
      <View className="flex-1 bg-panel" style={insets}>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className="min-h-14 flex-row items-center gap-2 border-b border-divider pl-3.5 pr-1.5">
            <Label variant="heading" level={1} className="flex-1">
              {title}
            </Label>
            <Button variant="bare" icon={X} iconOnly label={t("common.cancel")} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT}>
            <InSheetContext value={false}>{children}</InSheetContext>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

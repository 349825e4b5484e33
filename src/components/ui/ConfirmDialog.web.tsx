import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "./Button";
import type { ConfirmDialogProps } from "./ConfirmDialog";
import { Label } from "./Label";
import { Overlay } from "./Overlay";

/** A browser shows no system alert, so it gets a dialog of our own. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  harmless,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay title={title} onClose={onCancel}>
      <View className="flex-1 items-center justify-center bg-scrim/45 px-5 py-14">
        <View className="max-h-full w-full max-w-[420px] gap-3 rounded-sheet border border-divider bg-panel p-5">
          <Label variant="heading" level={2}>
            {title}
          </Label>
          <ScrollView tabIndex={0} className="grow-0">
            <Label>{text}</Label>
          </ScrollView>
          <Button
            variant={harmless ? "primary" : "danger"}
            testID="confirm"
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="outline" label={cancelLabel} onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

const STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

/** A tap that the hand feels. A device without a motor simply stays still. */
export function nudge(strength: keyof typeof STYLES): void {
  impactAsync(STYLES[strength]).catch(() => undefined);
}

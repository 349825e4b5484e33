import { startTransition, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { SheetPanel } from "./SheetPanel";

/** The first screen is being read by then. */
const AFTER_MS = 600;

/**
 * Mounts an empty sheet once, out of sight. Sheets rest on some 400 modules, which start-up leaves
 * out and Metro evaluates only as they are used; without this the first sheet would wait for them.
 */
export function SheetRehearsal(): ReactNode {
  const [isOn, setOn] = useState(false);
  const end = (): void => setOn(false);
  useEffect(() => {
    // A transition gives way to touches.
    const timer = setTimeout(() => startTransition(() => setOn(true)), AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isOn && (
      <View ref={end} className="hidden">
        <SheetPanel dragsByContent onClose={end} />
      </View>
    )
  );
}

import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { loadLaterCode, useLaterCode } from "./laterCode.store";

/** Daily is painted before the other screens' code is loaded. A link to one of those waits for it. */
export function AppCode({ children }: { children: ReactNode }): ReactNode {
  const code = useLaterCode();
  // In development no route has a stand-in, so a language could be chosen before it has come.
  const [waits, setWaits] = useState(() => __DEV__ || location.pathname !== "/");
  useEffect(() => {
    // After a failure, the next screen to be opened tries again and reports it.
    const proceed = (): void => setWaits(false);
    const frame = requestAnimationFrame(() => void loadLaterCode().then(proceed, proceed));
    return () => cancelAnimationFrame(frame);
  }, []);
  return (
    <>
      {!waits && children}
      {code ? <code.SheetRehearsal /> : <View testID="code-loading" />}
    </>
  );
}

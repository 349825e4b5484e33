import { useEffect, useState } from "react";

const PAUSE_MS = 700;

/**
 * The cause that a field should show. It waits for a pause in typing, since "93" is on the way to "930",
 * and an empty field is not blamed before the form is submitted.
 */
export function useShownCause<Cause extends string>(
  cause: Cause | undefined,
  text: unknown,
  submitted = false,
): Cause | undefined {
  const [settled, setSettled] = useState<Cause>();
  useEffect(() => {
    const pause = setTimeout(() => setSettled(cause), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [cause, text]);
  return submitted || (cause === settled && cause !== "empty") ? cause : undefined;
}

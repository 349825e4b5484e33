import { useEffect, useState } from "react";

/**
 * Whether the user reaches things without scrolling to them first, as with the Tab key. A browser does
 * not tell of a screen reader, but scrolls to each heading that it reads.
 */
export function useReadsOutOfView(): boolean {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    const watch = new AbortController();
    document.addEventListener("keydown", ({ key }) => key === "Tab" && setOn(true), { signal: watch.signal });
    return () => watch.abort();
  }, []);
  return isOn;
}

/** The browser sends its click just after the pointer lifts, if at all. */
const CLICK_WAIT_MS = 300;

/** Keeps the finger that is down from tapping anything when it lifts. */
export function swallowTap(): void {
  // A scroll makes react-native-web let go of the button under the finger, as a gesture does on phones.
  document.dispatchEvent(new Event("scroll"));
  const watch = new AbortController();
  const options = { capture: true, signal: watch.signal };
  const stop = (): void => watch.abort();
  document.addEventListener("click", (event) => event.stopPropagation(), options);
  document.addEventListener("pointerup", () => setTimeout(stop, CLICK_WAIT_MS), options);
  document.addEventListener("pointercancel", stop, options);
  document.addEventListener("pointerdown", stop, options);
}

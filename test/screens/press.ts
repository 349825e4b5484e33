import { act, fireEvent, screen } from "expo-router/testing-library";

/** Presses the first control with each test id, in turn. */
export async function press(...testIds) {
  for (const testId of testIds) {
    const [control] = await screen.findAllByTestId(testId);
    await act(async () => fireEvent.press(control));
  }
}

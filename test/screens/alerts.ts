import { act } from "expo-router/testing-library";
import { Alert } from "react-native";

beforeEach(() => {
  jest.spyOn(Alert, "alert").mockReset();
});

/** The system alert that was shown last. */
export function lastAlert() {
  const [title, text, buttons, options] = jest.mocked(Alert.alert).mock.lastCall;
  return { title, text, buttons, options };
}

export function answerAlert(label) {
  const { onPress } = lastAlert().buttons.find(({ text }) => text === label);
  return act(async () => onPress());
}

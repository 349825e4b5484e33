import { configure } from "@react-native-community/netinfo";
import "../network";

test("netinfo's reachability ping is off before its first use", () => {
  const [[options]] = jest.mocked(configure).mock.calls;
  expect(options.reachabilityShouldRun?.()).toBe(false);
});

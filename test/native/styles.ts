/** Turns class names into styles as on a phone, which NativeWind does not do in Jest by itself. */
import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

export const stylesheet = JSON.parse(
  execFileSync(process.execPath, [require.resolve("./compileStyles")], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  }),
);

injectData(stylesheet);

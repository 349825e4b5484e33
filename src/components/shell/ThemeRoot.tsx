import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { ThemeScope } from "@/components/ui/ThemeScope";
import { HAN_LANGUAGES } from "@/constants/choices";
import { THEME_COLORS } from "@/constants/palette";
import { isLocked } from "@/lib/edition";
import { LookContext, type Look } from "@/lib/hooks/usePalette";
import { useSetting } from "@/lib/stores/settings.store";
import { resolvePalette } from "@/lib/theme/resolvePalette";

/** Applies the appearance, theme colour and language's typeface to everything below and to the system bars. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const language = useSetting("language");
  const chosenColor = useSetting("themeColor");
  const chosenAppearance = useSetting("appearance");
  const [themeColor, appearance] = isLocked("theme")
    ? [THEME_COLORS.navy, "light" as const]
    : [chosenColor, chosenAppearance];
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  const palette = resolvePalette(scheme, themeColor);
  const look: Look = {
    palette,
    systemFont: HAN_LANGUAGES.includes(language),
    hanziFont: language === "ja" ? "kanji" : "hanzi",
  };
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...base, colors: { ...base.colors, background: palette.canvas } };

  useEffect(() => {
    void setBackgroundColorAsync(palette.canvas);
  }, [palette]);

  useEffect(() => {
    // The browser picks Han glyphs by the page's language; phones theme their keyboard and glass.
    if (Platform.OS === "web") document.documentElement.lang = language;
    else Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [language, appearance]);

  return (
    <LookContext value={look}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <ThemeScope>{children}</ThemeScope>
      </ThemeProvider>
    </LookContext>
  );
}

import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ArrangeScreen } from "@/components/reorder/ArrangeScreen";
import { useGroupTitles } from "@/components/reorder/arranging";
import { ORDERED_SCREENS } from "@/constants/choices";
import { isLocked } from "@/lib/edition";

const HOMES = { daily: "/", channel: "/channels", biorhythm: "/biorhythm" } as const;

export default function ArrangeRoute(): ReactElement {
  const { of } = useLocalSearchParams();
  const screen = ORDERED_SCREENS.find((known) => known === of) ?? "daily";
  const groups = useGroupTitles((titles) => titles[screen]);
  if (isLocked("reorder")) return <Redirect href="/upgrade?feature=reorder" />;
  // Only a screen knows its groups, so a direct link leads there first.
  return groups ? <ArrangeScreen screen={screen} groups={groups} /> : <Redirect href={HOMES[screen]} />;
}

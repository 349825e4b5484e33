import { useEffect, useState } from "react";
import { createStore } from "zustand";
import type { Rhythm } from "@/lib/core/booking/course";
import type { SlotMethodId } from "@/lib/core/methods/slotMethods";
import type { Target } from "@/lib/core/methods/targets";
import type { Sex } from "@/types/birth";

export const FINDER_VIEWS = ["list", "week", "course"] as const;

/** What the user has asked of the finder, apart from the clinic's settings. */
export interface Choices {
  readonly targets: readonly Target[];
  readonly together: boolean;
  /** Null is every method that Daily shows. */
  readonly method: SlotMethodId | null;
  readonly withPaired: boolean;
  readonly patient: Sex | "anyone";
  readonly view: (typeof FINDER_VIEWS)[number];
  readonly rhythm: Rhythm;
}

export interface ChoiceProps {
  readonly choices: Choices;
  readonly choose: (changes: Partial<Choices>) => void;
}

const PLAIN_SEARCH = { together: false, method: null, patient: "anyone", view: "list" } as const;

/** Lasts until the app is closed. */
const lastChoices = createStore<Choices>(() => ({
  ...PLAIN_SEARCH,
  targets: [],
  withPaired: false,
  rhythm: { visits: 6, daysApart: 7 },
}));

function startingChoices(linked: readonly Target[] | null): Choices {
  const last = lastChoices.getState();
  const goesOn = !linked || JSON.stringify(linked) === JSON.stringify(last.targets);
  return goesOn ? last : { ...last, ...PLAIN_SEARCH, targets: linked };
}

/** Goes on with the last search, unless a link names other points. */
export function useChoices(linked: readonly Target[] | null): ChoiceProps {
  const [choices, setChoices] = useState(() => startingChoices(linked));
  useEffect(() => lastChoices.setState(choices), [choices]);
  return { choices, choose: (changes) => setChoices((current) => ({ ...current, ...changes })) };
}

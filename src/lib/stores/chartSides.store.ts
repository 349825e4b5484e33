import type { BirthText } from "@/lib/core/input/birth";
import { createScreenStore } from "@/lib/exposure/createScreenStore";
import type { PillarUnit, RelationScope, SideId, SideSource } from "@/types/bazi";
import type { TimeMode } from "@/types/calendar";

interface Side {
  /** Goes along in a swap, so that a drawn chart is moved rather than drawn again. */
  readonly key: number;
  readonly source: SideSource | null;
  /** Null follows the app's time mode. */
  readonly mode: TimeMode | null;
  /** Typed and not yet applied. It is kept, so that closing the sheet loses nothing. */
  readonly typed?: BirthText;
}

interface SidesState extends Readonly<Record<SideId, Side>> {
  /** B's ten gods are those of A's day master. */
  readonly againstA: boolean;
  /** What B's arrows step by. */
  readonly stepUnit: PillarUnit;
  readonly relationScope: RelationScope;
}

const fresh = (key: number, source: SideSource | null = null): Side => ({ key, source, mode: null });

/** BaZi's two sides. Never stored, so the next launch shows nobody's birth. */
export const useSides = createScreenStore<SidesState>(() => ({
  A: fresh(0),
  B: fresh(1),
  againstA: false,
  stepUnit: "day",
  relationScope: "both",
}));

/** Starts a new chart, in the app's time mode. Null empties the side. */
export function fillSide(id: SideId, source: SideSource | null): void {
  useSides.setState((sides) => ({ [id]: fresh(sides[id].key, source) }));
}

/** Corrects, steps or saves the chart that is there, which keeps its time mode. */
export function amendSide(id: SideId, source: SideSource): void {
  useSides.setState((sides) => ({ [id]: { ...sides[id], source, typed: undefined } }));
}

export function setSideMode(id: SideId, mode: TimeMode): void {
  useSides.setState((sides) => ({ [id]: { ...sides[id], mode } }));
}

export function keepTyped(id: SideId, typed: BirthText): void {
  useSides.setState((sides) => ({ [id]: { ...sides[id], typed } }));
}

const SWAPPED = { A: "B", B: "A", both: "both" } as const;

/** The listed relationships stay with their person. */
export function swapSides(): void {
  useSides.setState(({ A, B, relationScope }) => ({ A: B, B: A, relationScope: SWAPPED[relationScope] }));
}

export function chooseRelationScope(relationScope: RelationScope): void {
  useSides.setState({ relationScope });
}

export function toggleAgainstA(): void {
  useSides.setState(({ againstA }) => ({ againstA: !againstA }));
}

export function chooseStepUnit(stepUnit: PillarUnit): void {
  useSides.setState({ stepUnit });
}

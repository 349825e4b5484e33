import type { SCHOOL_CHOICES } from "../constants/choices";

export type SchoolChoice = keyof typeof SCHOOL_CHOICES;

/** One value for each question on which schools differ. */
export type School = { readonly [Choice in SchoolChoice]: (typeof SCHOOL_CHOICES)[Choice][number] };

/** A choice with one of its values, such as "naJia.yan". */
export type SchoolOption = { [Choice in SchoolChoice]: `${Choice}.${School[Choice]}` }[SchoolChoice];

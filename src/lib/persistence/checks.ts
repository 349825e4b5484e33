/** The parts from which fields' rules are built. Plain functions, since they run at every start. */

export type Check = (value: unknown) => boolean;
export type Checks<Shape> = Readonly<Record<keyof Shape, Check>>;

export function isObject(value: unknown): value is Readonly<Record<string, unknown>> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export const isBoolean: Check = (value) => typeof value === "boolean";

export function orNull(check: Check): Check {
  return (value) => value === null || check(value);
}

export function orAbsent(check: Check): Check {
  return (value) => value === undefined || check(value);
}

export function among(values: readonly unknown[]): Check {
  return (value) => values.includes(value);
}

export function matching(shape: RegExp): Check {
  return (value) => typeof value === "string" && shape.test(value);
}

export function numberIn(min: number, max: number): Check {
  return (value) => typeof value === "number" && value >= min && value <= max;
}

export function integerIn(min: number, max: number): Check {
  const isInRange = numberIn(min, max);
  return (value) => Number.isInteger(value) && isInRange(value);
}

export function listOf(check: Check, maxLength: number): Check {
  return (value) => Array.isArray(value) && value.length <= maxLength && value.every(check);
}

export function objectOf(checks: Readonly<Record<string, Check>>): Check {
  return (value) => isObject(value) && Object.entries(checks).every(([field, check]) => check(value[field]));
}

/** As `objectOf`, with no other field. */
export function exactly(checks: Readonly<Record<string, Check>>): Check {
  const hasFields = objectOf(checks);
  return (value) =>
    hasFields(value) && Object.keys(value as object).every((field) => Object.hasOwn(checks, field));
}

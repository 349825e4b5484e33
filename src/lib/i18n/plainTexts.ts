import type { TFunction } from "i18next";

type Values = Readonly<Record<string, unknown>>;
type Translate = (key: string, values?: Values) => string;

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

/**
 * A quick `t` for hundreds of labels a screen. i18next finds each text and its plural form once;
 * after that only the values are filled in. That takes one pass, so a name such as "{{date}}" stays as typed.
 */
export function plainTexts(t: TFunction): TFunction {
  const found = new Map<string, string>();
  function textOf(key: string, count: unknown, context: unknown): string {
    const id = count === undefined && context === undefined ? key : `${key} ${count} ${context}`;
    if (!found.has(id))
      found.set(id, (t as unknown as Translate)(key, { count, context, skipInterpolation: true }));
    return found.get(id)!;
  }
  const translate: Translate = (key, values) => {
    const text = textOf(key, values?.count, values?.context);
    return values ? text.replace(PLACEHOLDER, (_, name: string) => String(values[name] ?? "")) : text;
  };
  return translate as unknown as TFunction;
}

import type { Opening } from "@/lib/core/methods/finder";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import { purposeOf } from "@/lib/i18n/purpose";

/** Names an opening's method and what the point is for in it: "Na Zi Fa · Reduce, Source". */
export function useOpeningWords(): (opening: Opening) => string {
  const t = useT();
  return ({ method, points }) => {
    const uses = points.flatMap((point) => purposeOf(t, point) ?? []);
    return dotted(t(`daily.methods.${method}`), uses.join(", "));
  };
}

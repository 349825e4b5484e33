import type { Opening } from "@/lib/core/methods/finder";
import { useT } from "@/lib/hooks/useT";

/** Names an opening's method and what the point is for in it: "Na Zi Fa · Reduce, Source". */
export function useOpeningWords(): (opening: Opening) => string {
  const t = useT();
  return ({ method, points }) => {
    const uses = points
      .map(({ use, sex }) =>
        sex ? `${t(`daily.use.${use}`)} (${t(`daily.sex.${sex}`)})` : use !== "open" && t(`daily.use.${use}`),
      )
      .filter(Boolean);
    return [t(`daily.methods.${method}`), uses.join(", ")].filter(Boolean).join(" · ");
  };
}

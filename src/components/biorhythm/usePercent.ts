import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";

/** Writes a cycle's value as a signed percentage: "+63%". */
export function usePercent(): (value: number) => string {
  const t = useT();
  const format = useFormat();
  return (value) => {
    const points = Math.round(value * 100);
    return t("biorhythm.percent", { value: (points > 0 ? "+" : "") + format.decimal(points, 0) });
  };
}

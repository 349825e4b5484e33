import type { TFunction } from "i18next";
import type { OpenPoint } from "@/types/method";

type Purpose = Pick<OpenPoint, "use" | "sex">;

/** What a point is for, and for whom: "Paired, for women". Nothing for one that is simply open. */
export function purposeOf(t: TFunction, { use, sex }: Purpose): string | undefined {
  const parts = [use !== "open" && t(`daily.use.${use}`), sex && t(`daily.sex.${sex}`)];
  return parts.filter(Boolean).join(", ") || undefined;
}

/** The text, with the point's purpose in brackets if it has one. */
export function withPurpose(t: TFunction, text: string, point: Purpose): string {
  const remark = purposeOf(t, point);
  return remark ? t("daily.remark", { text, remark }) : text;
}

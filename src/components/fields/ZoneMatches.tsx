import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { parseOffset } from "@/lib/core/input/offset";

interface ZoneMatchesProps {
  query: string;
  onPick: (timeZone: string) => void;
}

export function ZoneMatches({ query, onPick }: ZoneMatchesProps): ReactElement | ReactElement[] | null {
  const { t } = useTranslation();
  const offset = parseOffset(query);
  if (!offset) return null;
  if (offset.cause) return <Label tone="inkSoft">{t(`records.zone.error.${offset.cause}`)}</Label>;
  return offset.value.map((zone) => (
    <MenuRow key={zone} title={zone} subtitle={t("records.zone.fixed")} onPress={() => onPick(zone)} />
  ));
}

import { Fragment, type ReactElement } from "react";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { useT } from "@/lib/hooks/useT";
import { DAILY_GROUPS, type DailyGroupId } from "./groups";

const PARTS = ["rule", "school", "ours"] as const;

/** Explains a method: its rule, the school chosen, where the reading is ours, and its sources. */
export function MethodSheet({ id }: { id: DailyGroupId }): ReactElement {
  const t = useT();
  return (
    <RouteSheet testID="method-sheet" title={t(`daily.methods.${DAILY_GROUPS[id].method}`)}>
      {PARTS.map((part) => (
        <Fragment key={part}>
          <GroupHeading minor title={t(`daily.explain.${part}`)} />
          <Label>{t(`daily.groups.${id}.${part}`)}</Label>
        </Fragment>
      ))}
      <GroupHeading minor title={t("daily.explain.sources")} />
      <Label>{DAILY_GROUPS[id].sources.join("\n")}</Label>
      <Notice text={t("daily.explain.footnote")} />
    </RouteSheet>
  );
}

import { router } from "expo-router";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { Notice } from "@/components/ui/Notice";
import { useChosenSchool } from "@/lib/hooks/useSchool";
import type { LookUp } from "./cards/group";
import { DAILY_GROUPS, type DailyGroupId } from "./cards/registry";
import { choiceText } from "./choices";
import { useWording } from "./wording";

const styles = StyleSheet.create({ key: { minWidth: 100, maxWidth: "45%" }, value: { flex: 1 } });

function LookUpTable({ title, note, rows }: LookUp): ReactElement {
  return (
    <View className="rounded-card bg-canvas px-3 pb-1 pt-2.5" testID="look-up">
      <Label variant="strong" level={3} className="pb-1.5">
        {title}
      </Label>
      {note !== undefined && <Label className="pb-2">{note}</Label>}
      {rows.map(([key, value], index) => (
        <View key={index} accessible className="flex-row gap-2 border-t border-divider py-1.5">
          <Label variant="captionStrong" style={styles.key}>
            {key}
          </Label>
          <Label variant="caption" style={styles.value}>
            {value}
          </Label>
        </View>
      ))}
    </View>
  );
}

/** Explains a method: its rule with the tables to work it by hand, the schools, our readings and the sources. */
export function MethodSheet({ id }: { id: DailyGroupId }): ReactElement {
  const wording = useWording();
  const { t, labels } = wording;
  const school = useChosenSchool();
  const { method, choices, lookUps, sources } = DAILY_GROUPS[id];
  const names = {
    LU: labels.name("LU"),
    KI: labels.name("KI"),
    PC: labels.name("PC"),
    SJ: labels.name("SJ"),
    KI6: labels.words("KI6").both,
    PC6: labels.words("PC6").both,
  };
  const additions = {
    rule: lookUps(wording, school).map((table) => <LookUpTable key={table.title} {...table} />),
    school: (
      <MenuRow
        icon={GraduationCap}
        title={t("school.title")}
        subtitle={choices.map((choice) => choiceText(t, choice, school)).join("\n")}
        testID="sheet-school"
        onPress={() => router.replace("/settings/school")}
      />
    ),
    ours: null,
  };
  return (
    <RouteSheet testID="method-sheet" title={t(`daily.methods.${method}`)}>
      {(["rule", "school", "ours"] as const).map((part) => (
        <Fragment key={part}>
          <GroupHeading minor title={t(`daily.explain.${part}`)} />
          <Label>{t(`daily.groups.${id}.${part}`, names)}</Label>
          {additions[part]}
        </Fragment>
      ))}
      <GroupHeading minor title={t("daily.explain.sources")} />
      <Label>{sources.map((book) => t(`daily.books.${book}`)).join("\n")}</Label>
      <Notice text={t(`daily.explain.dayTurns.${school.daySchool}`)} />
    </RouteSheet>
  );
}

import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Segments } from "@/components/ui/Segments";
import { SEXES } from "@/constants/choices";
import { unlockedMethods } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { useShownMethods } from "@/lib/hooks/useShownMethods";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import { useSetting } from "@/lib/stores/settings.store";
import type { ChoiceProps } from "../useChoices";
import type { CurrentSearch } from "../useVisitSearch";
import { ClinicFilter } from "./ClinicFilter";
import { useClinicWeek, weekText } from "./clinicWeek";
import { Disclosure, type Folding } from "./Disclosure";
import { MethodFilter } from "./MethodFilter";
import { VisitLength } from "./VisitLength";

type FilterChoiceProps = ChoiceProps & Folding & Omit<CurrentSearch, "search">;

/** Every filter, summed up in its row. */
export function FilterChoice({
  choices: { withPaired, patient },
  choose,
  offered,
  method,
  ...folding
}: FilterChoiceProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const clinic = useClinicWeek();
  const minutes = useSetting("visitMinutes");
  const shown = useShownMethods();
  const bySex = useSetting("lingGuiFive") === "bySex" && offered.includes("lingGui");
  const someHidden = unlockedMethods().some((id) => offered.includes(id) && !shown.includes(id));
  const anyMethod = t(someHidden ? "finder.shownMethods" : "finder.allMethods");
  const title = [
    minutes !== null && t("booking.minutes", { minutes }),
    method ? t(`daily.methods.${method}`) : anyMethod,
    bySex && patient !== "anyone" && t(`daily.sex.${patient}`),
  ];
  return (
    <Disclosure
      divided
      icon={SlidersHorizontal}
      title={dotted(...title)}
      summary={weekText(clinic, t, format)}
      testID="finder-filters"
      {...folding}
    >
      <GroupHeading minor title={t("booking.lengthInMinutes")} />
      <VisitLength minutes={minutes} optional />
      <ClinicFilter />
      <MethodFilter
        offered={offered}
        anyLabel={anyMethod}
        chosen={method}
        onChoose={(picked) => choose({ method: picked })}
        withPaired={withPaired}
        onPaired={(paired) => choose({ withPaired: paired })}
      />
      {bySex && (
        <Segments
          label={t("daily.methods.lingGui")}
          options={[
            { value: "anyone", label: t("finder.anyone") },
            ...SEXES.map((value) => ({ value, label: t(`daily.sex.${value}`), testID: `patient-${value}` })),
          ]}
          selected={patient}
          onSelect={(picked) => choose({ patient: picked })}
        />
      )}
    </Disclosure>
  );
}

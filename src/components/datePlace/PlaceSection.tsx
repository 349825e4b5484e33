import type { ReactElement } from "react";
import { View } from "react-native";
import { LongitudeField } from "@/components/fields/LongitudeField";
import { PlaceSearchField } from "@/components/fields/PlaceSearchField";
import { MODE_ICONS } from "@/components/shell/TimeModeChip";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { TIME_MODES } from "@/constants/choices";
import { useT } from "@/lib/hooks/useT";
import { LocateButton } from "./LocateButton";
import { SolarPreview } from "./SolarPreview";
import { usePlaceChoices } from "./usePlaceChoices";
import type { SectionProps } from "./useSections";
import { ZoneCard } from "./ZoneCard";

/** The place, and the solar time that follows from it. */
export function PlaceSection({ form, sections }: SectionProps): ReactElement {
  const t = useT();
  const { place, basis, moment } = form;
  const choices = usePlaceChoices(form.changePlace);

  return (
    <>
      <GroupHeading minor title={t("datePlace.place")} />
      <View ref={sections.mark("search")} className="gap-2">
        <PlaceSearchField onFocus={sections.enter.search} onPick={choices.pickTown} />
        <LocateButton status={choices.locateStatus} onPress={choices.locate} />
        <ZoneCard place={place} timeZone={basis.timeZone} onReturn={choices.returnToDevice} />
      </View>
      <GroupHeading minor title={t("datePlace.mode")} />
      <ChipGroup label={t("datePlace.mode")}>
        {TIME_MODES.map((mode) => (
          <Chip
            key={mode}
            testID={`mode-${mode}`}
            label={t(`terms.timeMode.${mode}`)}
            icon={MODE_ICONS[mode]}
            selected={mode === basis.mode}
            onPress={() => form.changeMode(mode)}
          />
        ))}
      </ChipGroup>
      <View ref={sections.mark("longitude")} className="gap-3">
        <LongitudeField
          text={place.longitude}
          submitted={form.submitted}
          onFocus={sections.enter.longitude}
          onChange={choices.typeLongitude}
        />
        {moment && <SolarPreview moment={moment} />}
      </View>
    </>
  );
}

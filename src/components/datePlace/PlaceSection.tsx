import type { ReactElement } from "react";
import { View } from "react-native";
import { LongitudeField } from "@/components/fields/LongitudeField";
import { PlaceSearchField } from "@/components/fields/PlaceSearchField";
import { useShownCause } from "@/components/fields/useShownCause";
import { Button } from "@/components/ui/Button";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Notice } from "@/components/ui/Notice";
import { townOf } from "@/lib/core/input/place";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import { LocateButton } from "./LocateButton";
import type { SectionProps } from "./useSections";
import { ZoneCard } from "./ZoneCard";

/** The place: its name, zone and longitude, and a question where those two do not belong together. */
export function PlaceSection({ form, sections }: SectionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const deviceZone = useClock((clock) => clock.deviceZone);
  const { place, basis, choices, submitted } = form;
  const doubt = useShownCause(form.zoneDoubt, place.longitude, submitted || form.zoneDoubt === "located");

  return (
    <>
      <GroupHeading minor title={t("datePlace.place")} />
      <View ref={sections.mark("search")} className="gap-2">
        <PlaceSearchField
          onFocus={sections.enter.search}
          onQuery={choices.typeTown}
          onPick={choices.pickTown}
        />
        <LocateButton status={choices.locateStatus} onPress={choices.locate} />
        <ZoneCard
          name={townOf(place)?.name}
          timeZone={basis.timeZone}
          isChosen={place.timeZone !== null}
          onReturn={choices.returnToDevice}
        />
      </View>
      <View ref={sections.mark("longitude")} className="gap-3">
        <LongitudeField
          text={place.longitude}
          submitted={submitted}
          onFocus={sections.enter.longitude}
          onChange={choices.typeLongitude}
        />
        {doubt && (
          <View {...sections.inView.zone}>
            <Notice
              testID="zone-question"
              colour="caution"
              title={t("datePlace.zone.question")}
              text={t(`datePlace.zone.doubt.${doubt}`)}
            >
              <Button
                testID="keep-zone"
                variant="outline"
                className="self-stretch"
                label={format.zone(basis.timeZone)}
                onPress={choices.keepZone}
              />
              <Button
                testID="take-device-zone"
                variant="outline"
                className="self-stretch"
                label={t("datePlace.zone.ofDevice", { zone: format.zone(deviceZone) })}
                onPress={choices.returnToDevice}
              />
            </Notice>
          </View>
        )}
      </View>
    </>
  );
}

import { Redirect } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import FileDown from "lucide-react-native/icons/file-down";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { Notice } from "@/components/ui/Notice";
import { Segments } from "@/components/ui/Segments";
import { MAX_TITLE_LENGTH, type Visit } from "@/lib/core/booking/visit";
import { parseLabel } from "@/lib/core/input/label";
import { hasEventForm } from "@/lib/device/systemCalendar";
import { useT } from "@/lib/hooks/useT";
import { useFinderWords } from "../useFinderWords";
import { VisitCard } from "../VisitCard";
import { fillOutbox, useOutbox } from "./outbox.store";
import { useSending } from "./useSending";

const REMINDERS = ["none", "hour", "day"] as const;
const REMINDER_MINUTES = { none: null, hour: 60, day: 1440 };

/** Sends a visit or a course as text or a calendar file, or opens the system's event form. The title is kept nowhere. */
export function SendSheet(): ReactElement {
  const t = useT();
  const words = useFinderWords();
  const visits = useOutbox((outbox) => outbox.visits);
  const [typed, setTyped] = useState("");
  const [reminder, setReminder] = useState<(typeof REMINDERS)[number]>("none");
  const title = parseLabel(typed, MAX_TITLE_LENGTH);
  const tooLong = title.cause === "tooLong";
  const { outcome, sendText, sendFile, addToCalendar } = useSending(
    visits,
    title.value ?? "",
    REMINDER_MINUTES[reminder],
  );
  if (visits.length === 0) return <Redirect href="/finder" />;
  const isCourse = visits.length > 1;

  const addButton = (visit: Visit): ReactElement | false =>
    hasEventForm() && (
      <Button
        variant="outline"
        icon={CalendarPlus}
        label={t("booking.send.add")}
        spoken={`${t("booking.send.add")}, ${words.date(visit.startMs, "short")}`}
        disabled={tooLong}
        className={isCourse ? "max-w-[50%]" : ""}
        testID="add-to-calendar"
        onPress={() => addToCalendar(visit)}
      />
    );

  const footer = (
    <>
      {outcome && (
        <Notice
          colour={outcome === "copied" ? "note" : "alarm"}
          text={t(`booking.send.${outcome}`)}
          testID="send-outcome"
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={MessageSquareText}
          label={t("booking.send.text")}
          disabled={tooLong}
          className="grow"
          testID="send-text"
          onPress={sendText}
        />
        <Button
          icon={FileDown}
          label={t("booking.send.file")}
          disabled={tooLong}
          className="grow"
          testID="send-file"
          onPress={sendFile}
        />
      </View>
    </>
  );
  return (
    <RouteSheet title={t(isCourse ? "booking.send.course" : "booking.send.visit")} footer={footer}>
      {!isCourse && <VisitCard visit={visits[0]} onMove={(moved) => fillOutbox([moved])} />}
      <LabelledInput
        label={t("booking.send.title")}
        placeholder={t("booking.send.untitled")}
        hint={t("booking.send.notKept")}
        error={tooLong ? t("booking.send.tooLong", { most: MAX_TITLE_LENGTH }) : null}
        value={typed}
        autoComplete="off"
        testID="visit-title"
        onChangeText={setTyped}
      />
      <View className="gap-1">
        <Label variant="captionStrong" aria-hidden>
          {t("booking.send.reminder")}
        </Label>
        <Segments
          label={t("booking.send.reminder")}
          options={REMINDERS.map((value) => ({
            value,
            label: t(`booking.send.reminders.${value}`),
            testID: `reminder-${value}`,
          }))}
          selected={reminder}
          onSelect={setReminder}
        />
      </View>
      {isCourse
        ? visits.map((visit, place) => (
            <View
              key={place}
              testID="sent-visit"
              className="flex-row items-center gap-2 border-t border-divider pt-3"
            >
              <View className="flex-1">
                <Label variant="strong">{`${words.date(visit.startMs, "full")} · ${words.span(visit)}`}</Label>
                <Footnote>{words.sources(visit.fit)}</Footnote>
              </View>
              {addButton(visit)}
            </View>
          ))
        : addButton(visits[0])}
    </RouteSheet>
  );
}

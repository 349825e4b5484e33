import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, useState, type ReactElement } from "react";
import { DiscardGuard } from "@/components/shell/DiscardGuard";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { Notice } from "@/components/ui/Notice";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { saveChannelName } from "@/lib/stores/channelNames.store";
import type { ChannelId } from "@/types/channel";
import { MAX_LENGTHS, parseWording, channelReadingAlike, type WordingField } from "./channelWording";

type Wording = Readonly<Record<WordingField, string>>;

const FIELDS = ["name", "abbr"] as const;

const isSame = (first: Wording, second: Wording): boolean =>
  FIELDS.every((field) => first[field] === second[field]);

export function ChannelNameForm({ channel }: { channel: ChannelId }): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const standard = { name: t(`terms.channel.name.${channel}`), abbr: t(`terms.channel.abbr.${channel}`) };
  const shown = { name: labels.name(channel), abbr: labels.abbr(channel) };
  const [typed, setTyped] = useState<Wording>(shown);
  const [status, setStatus] = useState<"editing" | "refused" | "unsaved" | "saved">("editing");
  const clean = (field: WordingField): string => parseWording(field, typed[field]).value ?? typed[field];
  const cleaned = { name: clean("name"), abbr: clean("abbr") };

  // An effect, so that the guard is down before the screen is left.
  useEffect(() => {
    if (status === "saved") goBack();
  }, [status]);

  function errorOf(field: WordingField, text: string): string | undefined {
    const { cause } = parseWording(field, text);
    if (cause) return t(`more.names.fault.${cause}`, { max: MAX_LENGTHS[field] });
    const other = channelReadingAlike(channel, text, labels[field]);
    return other && t(`more.names.taken.${field}`, { name: labels.name(other), abbr: labels.abbr(other) });
  }

  async function save(wording: Wording): Promise<void> {
    setTyped(wording);
    if (FIELDS.some((field) => errorOf(field, wording[field]))) return setStatus("refused");
    // A field left as the language has it goes on following the language.
    const own = FIELDS.filter((field) => wording[field] !== standard[field]).map((field) => [
      field,
      wording[field],
    ]);
    const saved = await saveChannelName(channel, own.length > 0 ? Object.fromEntries(own) : null);
    setStatus(saved ? "saved" : "unsaved");
  }

  return (
    <ScreenFrame
      stacked
      title={standard.name}
      subtitle={t("more.names.title")}
      footer={
        <Button testID="save-channel-name" label={t("common.save")} onPress={() => void save(cleaned)} />
      }
    >
      {status === "unsaved" && <Notice colour="alarm" text={t("more.names.unsaved")} />}
      <Card>
        {FIELDS.map((field) => (
          <LabelledInput
            key={field}
            label={t(`more.names.field.${field}`)}
            hint={t("more.names.length", { max: MAX_LENGTHS[field] })}
            error={status === "refused" ? errorOf(field, cleaned[field]) : undefined}
            value={typed[field]}
            autoCapitalize={field === "name" ? "words" : "none"}
            autoComplete="off"
            onChangeText={(text) => setTyped((before) => ({ ...before, [field]: text }))}
          />
        ))}
      </Card>
      <Button
        variant="outline"
        icon={RotateCcw}
        label={t("more.names.reset", standard)}
        disabled={isSame(shown, standard) && isSame(typed, standard)}
        onPress={() => void save(standard)}
      />
      <DiscardGuard active={status !== "saved" && !isSame(cleaned, shown)} />
    </ScreenFrame>
  );
}

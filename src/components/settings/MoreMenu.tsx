import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import FileX from "lucide-react-native/icons/file-x";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import Metronome from "lucide-react-native/icons/metronome";
import Palette from "lucide-react-native/icons/palette";
import Tag from "lucide-react-native/icons/tag";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { MenuRow } from "@/components/ui/MenuRow";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { useUnreadableCopies } from "@/lib/hooks/useUnreadableCopies";

const SECTIONS = [
  {
    id: "tools",
    entries: [
      { id: "records", icon: Users, href: "/records" },
      { id: "metronome", icon: Metronome, href: "/metronome" },
    ],
  },
  {
    id: "settings",
    entries: [
      { id: "school", icon: GraduationCap, href: "/settings/school" },
      { id: "language", icon: Languages, href: "/settings/language" },
      { id: "names", icon: Tag, href: "/settings/channel-names" },
      { id: "theme", icon: Palette, href: "/settings/appearance", paid: "theme" },
    ],
  },
  {
    id: "app",
    entries: [
      { id: "backup", icon: Archive, href: "/backup", paid: "backup" },
      { id: "about", icon: Info, href: "/about" },
    ],
  },
] as const;

type Entry = (typeof SECTIONS)[number]["entries"][number];

function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const t = useT();
  const row = {
    icon: entry.icon,
    title: t(`more.${entry.id}.title`),
    subtitle: t(`more.${entry.id}.summary`),
    testID: `more-${entry.id}`,
  };
  return "paid" in entry && isLocked(entry.paid) ? (
    <LockedRow {...row} feature={entry.paid} />
  ) : (
    <MenuRow {...row} onPress={() => router.navigate(entry.href)} />
  );
}

/** The rows that only some users have. */
function DataRows(): ReactElement {
  const t = useT();
  const hasCopies = useUnreadableCopies().length > 0;
  return (
    <>
      {hasCopies && (
        <MenuRow
          icon={FileX}
          title={t("storage.copies.title")}
          testID="more-unreadable"
          onPress={() => router.navigate("/unreadable")}
        />
      )}
      {isLocked("backup") && (
        <MenuRow
          icon={ArrowRightLeft}
          title={t("backup.handover.title")}
          subtitle={t("backup.handover.summary")}
          testID="more-handover"
          onPress={() => router.navigate("/handover")}
        />
      )}
    </>
  );
}

export function MoreMenu(): ReactElement[] {
  const t = useT();
  return SECTIONS.map(({ id, entries }) => (
    <View key={id} className="gap-2 pb-1">
      <GroupHeading minor title={t(`more.sections.${id}`)} />
      {id === "app" && <DataRows />}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </View>
  ));
}

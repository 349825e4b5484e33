/** A file's schema, built from the stored fields' own rules. Birth records are left to `readBirths`. */
import { array, lazy, mixed, object, ValidationError, type ISchema, type Schema } from "yup";
import { isBoolean, isObject, orAbsent, type Check, type Checks } from "@/lib/persistence/checks";
import { visibleWording } from "@/lib/persistence/invisibleNames";
import { defaultSettings } from "@/lib/persistence/recordTypes";
import {
  CHANNEL_NAME_CHECKS,
  GROUP_ORDER_CHECKS,
  isTimestamp,
  METRONOME_CHECKS,
  SETTINGS_CHECKS,
} from "@/lib/persistence/schemas";
import type { BackupRefusal, DataKind, UserData } from "@/types/backup";
import type { ChannelName } from "@/types/channel";
import type { Settings } from "@/types/settings";
import { toTimestamp } from "./timestamp";

type Fields = Readonly<Record<string, unknown>>;

interface Parts extends Partial<Omit<UserData, "birthRecords">> {
  readonly exportedAt: string;
  readonly channelNames?: readonly (ChannelName & { readonly isCustom?: boolean })[];
  readonly birthRecords?: readonly unknown[];
}

/** Any other setting may be left out, and then takes its default. */
const REQUIRED_SETTINGS = [
  "language",
  "timeMode",
  "longitude",
  "useDeviceLocation",
  "themeColor",
  "appearance",
] satisfies (keyof Settings)[];

/** yup's own message prints the value, and overflows the stack on a deeply nested one. */
const WRONG_TYPE = "wrong type";

const field = (check: Check): Schema => mixed().nullable().test("valid", check);

function fields(checks: Readonly<Record<string, Check>>, required = Object.keys(checks)): Schema {
  const shape = Object.entries(checks).map(([name, check]): [string, Schema] => [
    name,
    field(required.includes(name) ? check : orAbsent(check)),
  ]);
  return object(Object.fromEntries(shape)).required().typeError(WRONG_TYPE);
}

const list = (entry?: ISchema<unknown>): Schema => array(entry).required().typeError(WRONG_TYPE);

/** A list in which no two entries share a value of `name`. None needs more than one for each channel. */
function listOncePer(name: string, entry: ISchema<unknown>): Schema {
  return list(entry).test(
    "distinct",
    (entries: readonly (Fields | null)[]) =>
      entries.length <= 12 && new Set(entries.map((item) => item?.[name])).size === entries.length,
  );
}

/** A name that is not custom is the language's own, so its wording is not read. */
const channelEntry = lazy((entry?: Fields | null) =>
  entry?.isCustom === false
    ? fields({ channelId: CHANNEL_NAME_CHECKS.channelId })
    : fields({ ...CHANNEL_NAME_CHECKS, isCustom: isBoolean }),
);

const FILE_SCHEMA = object({
  exportedAt: field(isTimestamp),
  settings: fields(SETTINGS_CHECKS, REQUIRED_SETTINGS),
  channelNames: listOncePer("channelId", channelEntry),
  birthRecords: list(),
  groupOrders: listOncePer("screen", fields(GROUP_ORDER_CHECKS)),
  metronome: fields(METRONOME_CHECKS),
});

/** Turns the other spellings that a file may use into the stored ones. */
function inStoredForm(file: Fields): Fields {
  const { settings, channelNames } = file;
  return {
    ...file,
    exportedAt: toTimestamp(file.exportedAt),
    settings:
      isObject(settings) && typeof settings.themeColor === "string"
        ? { ...settings, themeColor: settings.themeColor.replace(/^#(.)(.)(.)$/, "#$1$1$2$2$3$3") }
        : settings,
    channelNames: Array.isArray(channelNames) ? channelNames.map(visibleWording) : channelNames,
  };
}

/** Leaves behind the fields that the app does not know. */
function known<Shape extends object>(checks: Checks<Shape>, given: Shape): Shape {
  return Object.fromEntries(Object.entries(given).filter(([name]) => Object.hasOwn(checks, name))) as Shape;
}

/** The file's date and its parts of the given kinds, or the first bad field among them. */
export function readParts(file: Fields, kinds: readonly DataKind[]): Parts | BackupRefusal {
  const names = ["exportedAt", ...kinds] as const;
  const stored = inStoredForm(file);
  const parts = Object.fromEntries(names.map((name) => [name, stored[name]]));
  try {
    FILE_SCHEMA.pick(names).validateSync(parts, { strict: true });
  } catch (error) {
    if (ValidationError.isError(error)) return { reason: "badField", field: error.path ?? "" };
    throw error;
  }
  const { settings, channelNames, groupOrders, metronome, ...rest } = parts as unknown as Parts;
  return {
    ...rest,
    settings: settings && { ...defaultSettings(), ...known(SETTINGS_CHECKS, settings) },
    channelNames: channelNames
      ?.filter(({ isCustom }) => isCustom)
      .map((entry) => known<ChannelName>(CHANNEL_NAME_CHECKS, entry)),
    groupOrders: groupOrders?.map((order) => known(GROUP_ORDER_CHECKS, order)),
    metronome: metronome && known(METRONOME_CHECKS, metronome),
  };
}

/** The backup file: its version, its schema and how it is written. See docs/data.md. */
import { array, boolean, lazy, mixed, object, string, type ISchema, type Schema } from "yup";
import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import {
  channelNameSchema,
  checked,
  groupOrderSchema,
  metronomeSchema,
  SETTINGS_FIELDS,
} from "@/lib/persistence/schemas";
import type { UserData } from "@/types/backup";
import type { Settings } from "@/types/settings";
import { toTimestamp } from "./timestamp";

export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = "application/json";
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Any other setting may be left out, and then takes its default. */
const REQUIRED_SETTINGS: readonly string[] = [
  "language",
  "timeMode",
  "longitude",
  "useDeviceLocation",
  "appearance",
] satisfies (keyof Settings)[];

const settingsSchema = object({
  ...Object.fromEntries(
    Object.entries(SETTINGS_FIELDS).map(([field, schema]) => [
      field,
      REQUIRED_SETTINGS.includes(field) ? schema : lazy((value) => (value === undefined ? mixed() : schema)),
    ]),
  ),
  themeColor: string()
    .required()
    .matches(/^#([\da-f]{3}){1,2}$/i),
}).required();

/** A name that is not custom is the language's own, so its wording is not read. */
const channelEntrySchema = lazy((entry?: { isCustom?: unknown } | null) =>
  (entry?.isCustom === false ? channelNameSchema.pick(["channelId"]).required() : channelNameSchema).shape({
    isCustom: boolean().required(),
  }),
);

/** A list in which no two entries share a value of `field`. */
function listOncePer(field: string, entry: ISchema<unknown>): Schema {
  return array(entry)
    .required()
    .test("distinct", (list?: unknown[]) => {
      const values = (list ?? []).map((item) => (item as Record<string, unknown> | null)?.[field]);
      return new Set(values).size === values.length;
    });
}

/** Birth records are checked one by one in `readBirths`. Validate with `strict: true`. */
export const backupSchema = object({
  exportedAt: checked((value) => toTimestamp(value) !== null),
  settings: settingsSchema,
  channelNames: listOncePer("channelId", channelEntrySchema),
  birthRecords: array().required(),
  groupOrders: listOncePer("screen", groupOrderSchema),
  metronome: metronomeSchema,
});

export function backupText(data: UserData, exportedAt: Date): string {
  const file = {
    version: BACKUP_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...data,
    channelNames: data.channelNames.map((name) => ({ ...name, isCustom: true })),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

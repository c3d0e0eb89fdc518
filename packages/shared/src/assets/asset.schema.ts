import { z } from 'zod';
import type { MessageKey } from '../i18n/message.types';
import type { AssetFields } from './asset.types';

export const LONGEST_TAG = 40;
export const MOST_LIMITS = 12;

const says = (key: MessageKey): { error: string } => ({ error: key });

/** One line of text, without the stray spaces and line breaks that come with pasting. */
const line = z.string().overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
const shortLine = line.max(60, says('assets.invalid.tooLong'));

export const tagSchema = line
  .max(LONGEST_TAG, says('assets.invalid.tagTooLong'))
  .regex(/[\p{L}\p{N}]/u, says('assets.invalid.tagMissing'));

/** One level of an MQTT topic. A wildcard or a slash in it would subscribe to other devices. */
export const topicLevelSchema = z
  .string()
  .trim()
  .max(64, says('assets.invalid.deviceTooLong'))
  .regex(/^[^+#/\p{C}]+$/u, says('assets.invalid.deviceCharacters'));

const degrees = (most: number, key: MessageKey): z.ZodNumber =>
  z.number(says(key)).min(-most, says(key)).max(most, says(key));

const bound = z.number(says('assets.invalid.number')).nullable();

export const metricLimitSchema = z
  .strictObject({ metric: topicLevelSchema, min: bound, max: bound })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    ...says('assets.invalid.range'),
  });

const plateValue = shortLine.nullable();

export const assetFieldsSchema = z.strictObject({
  tag: tagSchema,
  name: line.min(1, says('assets.invalid.nameMissing')).max(120, says('assets.invalid.nameTooLong')),
  type: shortLine,
  site: shortLine,
  location: z
    .strictObject({
      lat: degrees(90, 'assets.invalid.latitude'),
      lng: degrees(180, 'assets.invalid.longitude'),
    })
    .nullable(),
  iotDeviceId: topicLevelSchema.nullable(),
  nameplate: z.strictObject({
    manufacturer: plateValue,
    model: plateValue,
    serial: plateValue,
    power: plateValue,
    voltage: plateValue,
    speed: plateValue,
  }),
  limits: z.array(metricLimitSchema).max(MOST_LIMITS),
}) satisfies z.ZodType<AssetFields>;

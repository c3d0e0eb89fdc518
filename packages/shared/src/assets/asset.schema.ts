import { z } from 'zod';
import type { MessageKey } from '../i18n/message.types';
import type { AssetFields } from './asset.types';

const MAX_TAG_LENGTH = 40;
export const MAX_LIMIT_COUNT = 12;

export const toErrorOption = (key: MessageKey): { error: string } => ({ error: key });

/** Collapses whitespace and control characters, which pasted text often contains, to single spaces. */
const singleLineSchema = z.string().overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
const shortLineSchema = singleLineSchema.max(60, toErrorOption('assets.invalid.tooLong'));

export const tagSchema = singleLineSchema
  .max(MAX_TAG_LENGTH, toErrorOption('assets.invalid.tagTooLong'))
  .regex(/[\p{L}\p{N}]/u, toErrorOption('assets.invalid.tagMissing'));

/** One level of an MQTT topic. A wildcard or a slash in it would subscribe to other devices. */
export const topicLevelSchema = z
  .string()
  .trim()
  .max(64, toErrorOption('assets.invalid.deviceTooLong'))
  .regex(/^[^+#/\p{C}]+$/u, toErrorOption('assets.invalid.deviceCharacters'));

const createDegreesSchema = (maxDegrees: number, key: MessageKey): z.ZodNumber =>
  z.number(toErrorOption(key)).min(-maxDegrees, toErrorOption(key)).max(maxDegrees, toErrorOption(key));

const boundSchema = z.number(toErrorOption('assets.invalid.number')).nullable();

const metricLimitSchema = z
  .strictObject({
    metric: z
      .string()
      .trim()
      .regex(/^[^+#/\p{C}]{1,64}$/u, toErrorOption('assets.invalid.metric')),
    min: boundSchema,
    max: boundSchema,
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    ...toErrorOption('assets.invalid.range'),
  });

const nameplateValueSchema = shortLineSchema.nullable();

export const assetFieldsSchema = z.strictObject({
  tag: tagSchema,
  name: singleLineSchema
    .min(1, toErrorOption('assets.invalid.nameMissing'))
    .max(120, toErrorOption('assets.invalid.nameTooLong')),
  type: shortLineSchema,
  site: shortLineSchema,
  location: z
    .strictObject({
      lat: createDegreesSchema(90, 'assets.invalid.latitude'),
      lng: createDegreesSchema(180, 'assets.invalid.longitude'),
    })
    .nullable(),
  iotDeviceId: topicLevelSchema.nullable(),
  nameplate: z.strictObject({
    manufacturer: nameplateValueSchema,
    model: nameplateValueSchema,
    serial: nameplateValueSchema,
    power: nameplateValueSchema,
    voltage: nameplateValueSchema,
    speed: nameplateValueSchema,
  }),
  limits: z.array(metricLimitSchema).max(MAX_LIMIT_COUNT),
}) satisfies z.ZodType<AssetFields>;

/** One import row. An omitted field keeps its stored value. */
export const importedAssetSchema = assetFieldsSchema
  .omit({ limits: true })
  .partial({ type: true, site: true, location: true, iotDeviceId: true })
  .extend({ nameplate: assetFieldsSchema.shape.nameplate.partial() });
export type ImportedAsset = z.infer<typeof importedAssetSchema>;

export const EMPTY_ASSET_FIELDS: AssetFields = {
  tag: '',
  name: '',
  type: '',
  site: '',
  location: null,
  iotDeviceId: null,
  nameplate: { manufacturer: null, model: null, serial: null, power: null, voltage: null, speed: null },
  limits: [],
};

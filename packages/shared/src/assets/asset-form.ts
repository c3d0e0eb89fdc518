import { z } from 'zod';
import { parseTypedNumber } from '../instructions/typed-number';
import { assetFieldsSchema, toErrorOption } from './asset.schema';
import { NAMEPLATE_FIELDS, type AssetFields, type NameplateField } from './asset.types';

/** Returns NaN for invalid `text`. Degrees never reach 1,000, so a mark before three digits is a decimal mark. */
export function parseDegrees(text: string): number {
  const parsed = parseTypedNumber(text.replace(/°\s*$/, ''), null);
  if (parsed.ok) return parsed.value;
  return parsed.reason === 'ambiguous' ? parsed.asDecimal : NaN;
}

const optionalTextSchema = z.string().transform((text) => text.trim() || null);

const optionalNumberSchema = z.string().transform((text, context) => {
  const parsed = parseTypedNumber(text);
  if (parsed.ok) return parsed.value;
  if (parsed.reason === 'empty') return null;
  context.addIssue(
    toErrorOption(parsed.reason === 'ambiguous' ? 'assets.invalid.ambiguousNumber' : 'assets.invalid.number')
      .error,
  );
  return z.NEVER;
});

/** Converts the form's text values, then applies the schema that the server uses. */
export const assetFormSchema = z
  .object({
    tag: z.string(),
    name: z.string(),
    type: z.string(),
    site: z.string(),
    location: z
      .object({ lat: z.string().trim(), lng: z.string().trim() })
      .transform(({ lat, lng }) => (lat || lng ? { lat: parseDegrees(lat), lng: parseDegrees(lng) } : null)),
    iotDeviceId: optionalTextSchema,
    nameplate: z.record(z.enum(NAMEPLATE_FIELDS), optionalTextSchema),
    limits: z.array(z.object({ metric: z.string(), min: optionalNumberSchema, max: optionalNumberSchema })),
  })
  .pipe(assetFieldsSchema);
export type AssetFormValues = z.input<typeof assetFormSchema>;

export function toFormValues({
  tag,
  name,
  type,
  site,
  location,
  iotDeviceId,
  nameplate,
  limits,
}: AssetFields): AssetFormValues {
  const nameplateEntries = NAMEPLATE_FIELDS.map((field) => [field, nameplate[field] ?? '']);
  return {
    tag,
    name,
    type,
    site,
    location: { lat: String(location?.lat ?? ''), lng: String(location?.lng ?? '') },
    iotDeviceId: iotDeviceId ?? '',
    nameplate: Object.fromEntries(nameplateEntries) as Record<NameplateField, string>,
    limits: limits.map(({ metric, min, max }) => ({
      metric,
      min: String(min ?? ''),
      max: String(max ?? ''),
    })),
  };
}

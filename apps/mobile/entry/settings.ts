import { z } from 'zod';
import { ssoProvidersSchema, type SsoProvider } from '../src/config/sso-providers';

const firebaseSchema = z.looseObject({ apiKey: z.string(), projectId: z.string(), authDomain: z.string() });

type Settings =
  { firebase: z.infer<typeof firebaseSchema>; ssoProviders: SsoProvider[] } | { missing: string };

function parseJson<Schema extends z.ZodType>(schema: Schema, text: string): z.output<Schema> | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Expo writes `EXPO_PUBLIC_` variables into the bundle, so none of them may be a secret. */
export function readSettings(): Settings {
  const firebase = parseJson(firebaseSchema, process.env.EXPO_PUBLIC_FIREBASE_CONFIG ?? '');
  if (!firebase) return { missing: 'EXPO_PUBLIC_FIREBASE_CONFIG' };
  const ssoProviders = parseJson(ssoProvidersSchema, process.env.EXPO_PUBLIC_SSO_PROVIDERS || '[]');
  return ssoProviders ? { firebase, ssoProviders } : { missing: 'EXPO_PUBLIC_SSO_PROVIDERS' };
}

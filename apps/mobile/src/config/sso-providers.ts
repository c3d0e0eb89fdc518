import { z } from 'zod';

export const ssoProvidersSchema = z.array(
  z.object({
    /** The Firebase Authentication provider id: `google.com`, `microsoft.com` or `oidc.NAME`. */
    id: z.string(),
    label: z.string(),
    /** `issuer` and `clientId` are required by the native OpenID Connect flow only. */
    issuer: z.url().optional(),
    clientId: z.string().optional(),
  }),
);
export type SsoProvider = z.infer<typeof ssoProvidersSchema>[number];

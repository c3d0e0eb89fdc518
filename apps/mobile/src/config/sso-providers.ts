import { z } from 'zod';

export const ssoProvidersSchema = z.array(
  z.object({
    /** As Firebase Authentication names it: `google.com`, `microsoft.com` or `oidc.NAME`. */
    id: z.string(),
    label: z.string(),
    /** The phone has no popup, so it runs the OpenID Connect flow itself and needs these two. */
    issuer: z.url().optional(),
    clientId: z.string().optional(),
  }),
);
export type SsoProvider = z.infer<typeof ssoProvidersSchema>[number];

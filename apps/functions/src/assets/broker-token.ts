import type { BrokerAccess } from '@nearhand/shared/assets';
import type { User } from '@nearhand/shared/core';
import { SignJWT } from 'jose';

/** Also bounds how long a removed member's token stays valid. */
const TOKEN_TTL_MS = 15 * 60_000;

/** Signs a JWT for use as the MQTT password. `client_attrs` and `acl` are the claims that EMQX reads. */
export async function signBrokerToken(
  secret: string,
  { id, orgId }: Pick<User, 'id' | 'orgId'>,
  now: number,
): Promise<Omit<BrokerAccess, 'url'>> {
  const expiresAt = now + TOKEN_TTL_MS;
  const password = await new SignJWT({
    client_attrs: { org: orgId },
    acl: [
      { permission: 'allow', action: 'subscribe', topic: 'assets/+/+' },
      { permission: 'deny', action: 'all', topic: '#' },
    ],
  })
    .setProtectedHeader({ alg: 'HS256', typ: 'JWT' })
    .setSubject(id)
    .setExpirationTime(new Date(expiresAt))
    .sign(Buffer.from(secret));
  return { username: id, password, expiresAt };
}

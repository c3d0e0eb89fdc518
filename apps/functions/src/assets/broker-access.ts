import {
  readBrokerSetup,
  requestBrokerAccess,
  setBrokerAccount,
  type BrokerAccount,
} from '@nearhand/shared/assets';
import { AppError } from '@nearhand/shared/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { requireSetting, type Settings } from '../core/settings';
import { signBrokerToken } from './broker-token';

type StoredAccount = BrokerAccount & { orgId: string; updatedAt: number };

function getBrokerUrl(settings: Settings, orgId: string): string {
  return requireSetting(settings, 'MQTT_URL').replaceAll('{orgId}', orgId);
}

function getAccountRef(db: Firestore, orgId: string): DocumentReference {
  return db.doc(`brokerAccounts/${orgId}`);
}

async function readAccount(db: Firestore, orgId: string): Promise<StoredAccount | undefined> {
  return (await getAccountRef(db, orgId).get()).data() as StoredAccount | undefined;
}

/** An organisation's `address` may differ in port and path, but must use the protocol and host of MQTT_URL. */
function isSameBrokerHost(address: string, configured: string): boolean {
  if (!URL.canParse(address)) return false;
  const [candidate, broker] = [new URL(address), new URL(configured)];
  return candidate.protocol === broker.protocol && candidate.hostname === broker.hostname;
}

export const handleRequestBrokerAccess = defineHandler(
  requestBrokerAccess,
  async (_input, { db, settings, member, now }) => {
    const url = getBrokerUrl(settings, member.orgId);
    const account = await readAccount(db, member.orgId);
    if (account && isSameBrokerHost(account.url, url)) {
      return { url: account.url, username: account.username, password: account.password, expiresAt: null };
    }
    if (!settings.MQTT_TOKEN_SECRET) throw new AppError('failed-precondition', 'assets.errors.noBrokerLogin');
    return { url, ...(await signBrokerToken(settings.MQTT_TOKEN_SECRET, member, now())) };
  },
);

export const handleReadBrokerSetup = defineHandler(
  readBrokerSetup,
  async (_input, { db, settings, member }) => {
    const url = getBrokerUrl(settings, member.orgId);
    const account = await readAccount(db, member.orgId);
    const acceptsTokens = Boolean(settings.MQTT_TOKEN_SECRET);
    return account && isSameBrokerHost(account.url, url)
      ? {
          url: account.url,
          acceptsTokens,
          account: { username: account.username, updatedAt: account.updatedAt },
        }
      : { url, acceptsTokens, account: null };
  },
);

export const handleSetBrokerAccount = defineHandler(setBrokerAccount, async ({ account }, context) => {
  const { db, settings, member, now } = context;
  const url = getBrokerUrl(settings, member.orgId);
  if (account && !isSameBrokerHost(account.url, url)) {
    throw new AppError('invalid-argument', 'assets.errors.otherBroker', { url });
  }
  const batch = db.batch();
  if (account)
    batch.set(getAccountRef(db, member.orgId), { ...account, orgId: member.orgId, updatedAt: now() });
  else batch.delete(getAccountRef(db, member.orgId));
  writeAuditEntry(
    batch,
    context,
    account ? 'assets.audit.brokerLoginSet' : 'assets.audit.brokerLoginRemoved',
    {},
  );
  await batch.commit();
});

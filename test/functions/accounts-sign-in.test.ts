import { hash } from 'node:crypto';
import { redeemSignInCode, requestSignInCode, verifyEmail } from '@nearhand/shared/accounts';
import { beforeEach, expect, test } from 'vitest';
import { fetchMailsTo, waitForSignInCode } from '../../dev/harness/inbox';
import { callOperation, DEMO_PASSWORD, fetchIdToken, signInWithMethod } from '../../dev/seed/emulator-client';
import { createPlant, type Plant } from '../../dev/seed/plant';

const INVALID_CODE = { messageKey: 'accounts.errors.invalidCode' };

let plant: Plant;
let memberEmail: string;

beforeEach(async () => {
  plant = await createPlant();
  memberEmail = plant.people.technician.email;
});

const requestCode = (email: string) => callOperation(requestSignInCode, { email, language: 'en' });
const redeemCode = (email: string, code: string, newPassword?: string) =>
  callOperation(redeemSignInCode, { email, code, newPassword });
const getCodeDocument = (email: string) => plant.db.doc(`signInCodes/${hash('sha256', email)}`);

async function receiveCode(email: string) {
  await requestCode(email);
  return waitForSignInCode(email);
}

test('a valid code yields a token with the member’s claims', async () => {
  const { customToken } = await redeemCode(memberEmail.toUpperCase(), await receiveCode(memberEmail));
  const idToken = await signInWithMethod('signInWithCustomToken', { token: customToken });
  expect(await plant.auth.verifyIdToken(idToken)).toMatchObject({
    uid: plant.people.technician.id,
    orgId: plant.orgId,
    role: 'technician',
  });
});

test('a code is single-use', async () => {
  const code = await receiveCode(memberEmail);
  await redeemCode(memberEmail, code);
  await expect(redeemCode(memberEmail, code)).rejects.toMatchObject(INVALID_CODE);
});

test('a code is not stored in plain text', async () => {
  const code = await receiveCode(memberEmail);
  const stored = (await getCodeDocument(memberEmail).get()).data()!;
  expect(Object.values(stored).join()).not.toContain(code);
});

test('an expired code is rejected', async () => {
  const code = await receiveCode(memberEmail);
  await getCodeDocument(memberEmail).update({ deleteAt: new Date(Date.now() - 1) });
  await expect(redeemCode(memberEmail, code)).rejects.toMatchObject(INVALID_CODE);
});

test('five failed attempts invalidate the code', async () => {
  const code = await receiveCode(memberEmail);
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(redeemCode(memberEmail, wrongCode)).rejects.toMatchObject(INVALID_CODE);
  }
  await expect(redeemCode(memberEmail, code)).rejects.toMatchObject(INVALID_CODE);
});

test.each(['technician', 'unknown'])('the sixth request in an hour for %s@ is rate-limited', async (name) => {
  const email = `${name}@${plant.orgId}.test`;
  for (let request = 0; request < 5; request++) await requestCode(email);
  await expect(requestCode(email)).rejects.toMatchObject({ kind: 'resource-exhausted' });
});

test('an unknown address gets the same responses as a known one, and no mail', async () => {
  const unknownEmail = `unknown@${plant.orgId}.test`;
  expect(await requestCode(unknownEmail)).toEqual(await requestCode(memberEmail));
  await waitForSignInCode(memberEmail);
  await expect
    .poll(async () => (await getCodeDocument(unknownEmail).get()).exists, { timeout: 30_000 })
    .toBe(true);
  await expect(redeemCode(unknownEmail, '12345678')).rejects.toMatchObject(INVALID_CODE);
  expect(await fetchMailsTo(unknownEmail)).toEqual([]);
});

test('a password reset replaces the previous password', async () => {
  const password = 'a new long password';
  await redeemCode(memberEmail, await receiveCode(memberEmail), password);
  expect(await signInWithMethod('signInWithPassword', { email: memberEmail, password })).toBeTruthy();
  await expect(fetchIdToken(memberEmail)).rejects.toThrow('INVALID_PASSWORD');
});

test('signing in by code invalidates a password that someone registered for the unverified address', async () => {
  const email = `${plant.orgId}@founders.test`;
  await signInWithMethod('signUp', { email, password: DEMO_PASSWORD });
  await redeemCode(email, await receiveCode(email));
  await expect(fetchIdToken(email)).rejects.toThrow('INVALID_PASSWORD');
});

test('a code verifies the address of an SSO account and keeps its provider', async () => {
  const email = `${plant.orgId}@founders.test`;
  const providerToken = JSON.stringify({ sub: plant.orgId, email, email_verified: false });
  const token = await signInWithMethod('signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: String(new URLSearchParams({ providerId: 'oidc.demo', id_token: providerToken })),
  });
  await callOperation(verifyEmail, { code: await receiveCode(email) }, { token });
  expect(await plant.auth.getUserByEmail(email)).toMatchObject({
    emailVerified: true,
    providerData: [{ providerId: 'oidc.demo' }],
  });
});

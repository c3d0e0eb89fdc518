import {
  acceptInvitation,
  createOrganisation,
  getEnrollmentOptions,
  inviteUsers,
  removeUser,
  resendInvitation,
  updateProfile,
  updateUser,
  withdrawInvitation,
} from '@nearhand/shared/accounts';
import type { Role, User } from '@nearhand/shared/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { fetchMailsTo, waitForMailText } from '../../dev/harness/inbox';
import { callOperation, DEMO_PASSWORD, fetchIdToken } from '../../dev/seed/emulator-client';
import { createPlant, type Plant } from '../../dev/seed/plant';

const POLL_OPTIONS = { timeout: 30_000 };

let plant: Plant;
beforeEach(async () => {
  plant = await createPlant();
});

async function createAccount(email: string, emailVerified = true) {
  const { uid } = await plant.auth.createUser({ email, emailVerified, password: DEMO_PASSWORD });
  return { uid, token: await fetchIdToken(email) };
}

const readUser = async (userId: string) => (await plant.db.doc(`users/${userId}`).get()).data();
const readClaims = async (userId: string) => (await plant.auth.getUser(userId)).customClaims;

describe('createOrganisation', () => {
  const input = { organisationName: 'New Plant', name: 'First Admin', language: 'en' };

  test('makes an allowed, verified address the first admin', async () => {
    const { uid, token } = await createAccount(`${plant.orgId}@founders.test`);
    await callOperation(createOrganisation, input, { token });
    expect(await readClaims(uid)).toEqual({ orgId: (await readUser(uid))!.orgId, role: 'admin' });
  });

  test.each([
    ['an address that the settings do not list', 'strangers.test', true],
    ['an unverified address', 'founders.test', false],
  ])('rejects %s', async (_case, domain, emailVerified) => {
    const { token } = await createAccount(`${plant.orgId}@${domain}`, emailVerified);
    await expect(callOperation(createOrganisation, input, { token })).rejects.toMatchObject({
      kind: 'permission-denied',
    });
  });

  test('rejects a caller who is already a member', async () => {
    const { token } = await createAccount(`${plant.orgId}@founders.test`);
    await callOperation(createOrganisation, input, { token });
    await expect(callOperation(createOrganisation, input, { token })).rejects.toMatchObject({
      kind: 'already-exists',
    });
  });
});

describe('invitations', () => {
  const invite = (email: string) =>
    plant.invokeAs('admin', inviteUsers, {
      recipients: [{ email, name: '' }],
      role: 'expert',
      skills: ['Valves'],
      language: 'en',
    });

  async function createInvitation(email = `invitee@${plant.orgId}.test`) {
    await invite(email);
    const { docs } = await plant.db.collection('invitations').where('email', '==', email).get();
    return { email, invitationId: docs[0]!.id, reference: docs[0]!.ref };
  }

  const accept = (invitationId: string, token: string) =>
    callOperation(acceptInvitation, { invitationId, name: 'Invitee', language: 'en' }, { token });

  test('accepting gives the invited role and skills', async () => {
    const { email, invitationId } = await createInvitation();
    const { uid, token } = await createAccount(email);
    await accept(invitationId, token);
    expect(await readUser(uid)).toMatchObject({ orgId: plant.orgId, role: 'expert', skills: ['Valves'] });
  });

  test('an unverified account can neither list nor accept the invitation', async () => {
    const { email, invitationId } = await createInvitation();
    const { token } = await createAccount(email, false);
    expect((await callOperation(getEnrollmentOptions, {}, { token })).invitations).toEqual([]);
    await expect(accept(invitationId, token)).rejects.toMatchObject({ kind: 'permission-denied' });
  });

  test('a withdrawn invitation cannot be accepted', async () => {
    const { email, invitationId } = await createInvitation();
    await plant.invokeAs('admin', withdrawInvitation, { invitationId });
    const { token } = await createAccount(email);
    await expect(accept(invitationId, token)).rejects.toMatchObject({ kind: 'not-found' });
  });

  test('an expired invitation cannot be accepted', async () => {
    const { email, invitationId, reference } = await createInvitation();
    await reference.update({ expiresAt: Date.now() - 1 });
    const { token } = await createAccount(email);
    await expect(accept(invitationId, token)).rejects.toMatchObject({ kind: 'not-found' });
  });

  test('resending sends a second e-mail', async () => {
    const { email, invitationId, reference } = await createInvitation();
    await expect.poll(async () => (await reference.get()).get('mailState'), POLL_OPTIONS).toBe('sent');
    await plant.invokeAs('admin', resendInvitation, { invitationId });
    await expect.poll(() => fetchMailsTo(email), POLL_OPTIONS).toHaveLength(2);
  });

  test('the inviter’s name is escaped in the HTML e-mail', async () => {
    await plant.invokeAs('admin', updateProfile, { name: '<b>Admin</b>' });
    const { email } = await createInvitation();
    await waitForMailText(email, /invited you/);
    expect((await fetchMailsTo(email))[0]!.html).toContain('&lt;b&gt;Admin&lt;/b&gt;');
  });

  test('an existing member is reported and not invited', async () => {
    const { email } = plant.people.author;
    expect(await invite(email)).toEqual({ invitedCount: 0, existingMemberEmails: [email] });
  });

  test('a removed user who is invited again keeps their user id', async () => {
    const { id: userId, email } = plant.people.technician;
    await plant.invokeAs('admin', removeUser, { userId });
    await accept((await createInvitation(email)).invitationId, await fetchIdToken(email));
    expect(await readUser(userId)).toMatchObject({ active: true, role: 'expert' });
  });
});

describe('user administration', () => {
  const LAST_ADMIN = { messageKey: 'accounts.errors.lastAdmin' };
  const setRole = ({ id: userId, name, skills, role: expectedRole }: User, role: Role) =>
    plant.invokeAs('admin', updateUser, { userId, name, skills, role, expectedRole });

  test('a role change updates the custom claims', async () => {
    await setRole(plant.people.technician, 'author');
    expect(await readClaims(plant.people.technician.id)).toEqual({ orgId: plant.orgId, role: 'author' });
  });

  test('a role change is recorded in the audit log', async () => {
    await setRole(plant.people.technician, 'author');
    const { docs } = await plant.db.collection('auditLog').where('orgId', '==', plant.orgId).get();
    expect(docs.map((entry) => entry.data())).toMatchObject([
      { actorId: plant.people.admin.id, values: { previousRole: 'technician', role: 'author' } },
    ]);
  });

  test('a stale form cannot undo a role change', async () => {
    await setRole(plant.people.author, 'technician');
    await expect(setRole(plant.people.author, 'author')).rejects.toMatchObject({ kind: 'aborted' });
  });

  test('removal deactivates the user and keeps the name', async () => {
    const { id: userId, name } = plant.people.expert;
    await plant.invokeAs('admin', removeUser, { userId });
    expect(await readUser(userId)).toMatchObject({ active: false, name });
  });

  test('the last admin cannot be demoted', async () => {
    await expect(setRole(plant.people.admin, 'author')).rejects.toMatchObject(LAST_ADMIN);
  });

  test('the last admin cannot be removed', async () => {
    const removal = plant.invokeAs('admin', removeUser, { userId: plant.people.admin.id });
    await expect(removal).rejects.toMatchObject(LAST_ADMIN);
  });

  test('two admins who remove each other concurrently leave one admin', async () => {
    const { admin, author } = plant.people;
    await setRole(author, 'admin');
    await Promise.allSettled([
      plant.invokeAs('admin', removeUser, { userId: author.id }),
      plant.invokeAs('author', removeUser, { userId: admin.id }),
    ]);
    const users = await Promise.all([readUser(admin.id), readUser(author.id)]);
    expect(users.filter((user) => user!.active)).toHaveLength(1);
  });

  test('updateProfile does not accept a role', async () => {
    const token = await fetchIdToken(plant.people.technician.email);
    await expect(callOperation(updateProfile, { role: 'admin' }, { token })).rejects.toMatchObject({
      kind: 'invalid-argument',
    });
  });
});

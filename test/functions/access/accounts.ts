import type { Plant } from '../../../dev/seed/plant';
import { ALL_ROLES, type AccessRows } from '../access-table';

async function createInvitationInput({ db, orgId }: Plant) {
  const invitation = { orgId, email: `invitee@${orgId}.test`, expiresAt: Date.now() + 3_600_000 };
  return { invitationId: (await db.collection('invitations').add(invitation)).id };
}

export const rows: AccessRows = {
  'core.readServerTime': { access: 'anyone' },
  'accounts.requestSignInCode': { access: 'anyone' },
  'accounts.redeemSignInCode': { access: 'anyone' },
  'accounts.verifyEmail': { access: 'signed-in' },
  'accounts.refreshClaims': { access: 'signed-in' },
  'accounts.getEnrollmentOptions': { access: 'signed-in' },
  'accounts.createOrganisation': { access: 'signed-in' },
  'accounts.acceptInvitation': {
    access: 'signed-in',
    createInput: async (plant) => ({ ...(await createInvitationInput(plant)), name: 'Name', language: 'en' }),
    nonOwners: ['admin'],
  },
  'accounts.inviteUsers': { access: ['admin'] },
  'accounts.resendInvitation': { access: ['admin'], createInput: createInvitationInput },
  'accounts.withdrawInvitation': { access: ['admin'], createInput: createInvitationInput },
  'accounts.updateUser': {
    access: ['admin'],
    createInput: async ({ people }) => ({
      userId: people.expert.id,
      name: 'Name',
      skills: [],
      role: 'admin',
      expectedRole: 'expert',
    }),
  },
  'accounts.removeUser': {
    access: ['admin'],
    createInput: async ({ people }) => ({ userId: people.expert.id }),
  },
  'accounts.updateProfile': { access: ALL_ROLES },
};

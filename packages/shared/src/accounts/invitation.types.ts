import type { Role } from '../core';
import type { Language } from '../i18n';

/** `invitations/{id}`, written only by the server. It holds no secret: accepting requires a verified `email`. */
export interface Invitation {
  id: string;
  orgId: string;
  organisationName: string;
  email: string;
  /** Default value of the invitee's name field. May be empty. */
  name: string;
  role: Role;
  skills: string[];
  language: Language;
  inviterName: string;
  mailState: 'queued' | 'sent' | 'failed';
  createdAt: number;
  expiresAt: number;
}

/** The ways in which a signed-in account without an organisation can become a member. */
export interface EnrollmentOptions {
  emailVerified: boolean;
  canCreateOrganisation: boolean;
  invitations: Pick<Invitation, 'id' | 'organisationName' | 'name' | 'role' | 'inviterName'>[];
}

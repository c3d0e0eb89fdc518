import type { Language, MessageKey, MessageValues } from '../i18n/message.types';
import type { Role } from './roles';

/** `users/{uid}`, written only by the server. Presence is a document of its own. */
export interface User {
  id: string;
  orgId: string;
  name: string;
  email: string;
  role: Role;
  skills: string[];
  /** The language of the e-mails and notifications that this person gets. */
  language: Language;
  /** False after removal. The document is retained for the names on past records. */
  active: boolean;
  searchTokens: string[];
  createdAt: number;
}

/** `organisations/{orgId}`, written only by the server. */
export interface Organisation {
  id: string;
  name: string;
  createdAt: number;
}

/** `auditLog/{id}`. `messageKey` and `values` describe the change and are translated for display. */
export interface AuditEntry {
  id: string;
  orgId: string;
  actorId: string;
  actorName: string;
  messageKey: MessageKey;
  values: MessageValues;
  at: number;
}

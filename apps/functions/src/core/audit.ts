import type { AuditEntry, User } from '@nearhand/shared/core';
import type { MessageKey, MessageValues } from '@nearhand/shared/i18n';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { CoreDependencies } from './dependencies';

interface Writer {
  create: (reference: DocumentReference, data: AuditEntry) => unknown;
}

/** `writer` is the transaction or batch of the audited change, so both commit atomically. */
export function writeAuditEntry(
  writer: Writer,
  { db, now, member }: Pick<CoreDependencies, 'db' | 'now'> & { member: Pick<User, 'id' | 'orgId' | 'name'> },
  messageKey: MessageKey,
  values: MessageValues,
): void {
  const reference = db.collection('auditLog').doc();
  writer.create(reference, {
    id: reference.id,
    orgId: member.orgId,
    actorId: member.id,
    actorName: member.name,
    messageKey,
    values,
    at: now(),
  });
}

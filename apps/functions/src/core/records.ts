import { createNotFoundError } from '@nearhand/shared/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** Another organisation's record answers exactly as a missing one does. */
export function requireOrgRecord<Doc extends { orgId: string }>(
  snapshot: DocumentSnapshot,
  orgId: string,
): Doc {
  const record = snapshot.data() as Doc | undefined;
  if (record?.orgId !== orgId) throw createNotFoundError();
  return { ...record, id: snapshot.id };
}

import { createNotFoundError } from '@nearhand/shared/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** Throws the same `not-found` error for a missing document and for one with another `orgId`. */
export function requireOrgRecord<Doc extends { orgId: string }>(
  snapshot: DocumentSnapshot,
  orgId: string,
): Doc {
  const record = snapshot.data() as Doc | undefined;
  if (record?.orgId !== orgId) throw createNotFoundError();
  return { ...record, id: snapshot.id };
}

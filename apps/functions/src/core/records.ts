import { createNotFoundError, toRecord } from '@nearhand/shared/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

export function readRecord<Doc>(snapshot: DocumentSnapshot): Doc {
  return toRecord(snapshot.id, snapshot.data());
}

/** Throws the same `not-found` error for a missing document and for one with another `orgId`. */
export function requireOrgRecord<Doc extends { orgId: string }>(
  snapshot: DocumentSnapshot,
  orgId: string,
): Doc {
  if (snapshot.get('orgId') !== orgId) throw createNotFoundError();
  return readRecord<Doc>(snapshot);
}

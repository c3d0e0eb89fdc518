import { createNotFoundError } from '@nearhand/shared/core';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

/** Returns the document with its `id`, and with its top-level timestamps converted to milliseconds. */
export function readRecord<Doc>(snapshot: DocumentSnapshot): Doc {
  const fields = Object.entries<unknown>(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id } as Doc;
}

/** Throws the same `not-found` error for a missing document and for one with another `orgId`. */
export function requireOrgRecord<Doc extends { orgId: string }>(
  snapshot: DocumentSnapshot,
  orgId: string,
): Doc {
  if (snapshot.get('orgId') !== orgId) throw createNotFoundError();
  return readRecord<Doc>(snapshot);
}

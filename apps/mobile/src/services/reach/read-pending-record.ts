import { Timestamp, type DocumentSnapshot } from 'firebase/firestore';
import { getServerTime } from '../clock';
import { readRecord } from '../sources';

/** Like `readRecord`, but corrects pending server timestamps, which the SDK estimates from the device clock. */
export function readPendingRecord<Doc>(snapshot: DocumentSnapshot): Doc {
  const record = readRecord<Record<string, unknown>>(snapshot);
  if (!snapshot.metadata.hasPendingWrites) return record as Doc;
  const clockOffsetMs = getServerTime() - Date.now();
  for (const [field, value] of Object.entries<unknown>(
    snapshot.data({ serverTimestamps: 'estimate' }) ?? {},
  )) {
    if (value instanceof Timestamp && snapshot.get(field) === null)
      record[field] = value.toMillis() + clockOffsetMs;
  }
  return record as Doc;
}

import { Timestamp, type DocumentSnapshot } from 'firebase/firestore';
import { serverNow } from '../clock';
import { readRecord } from '../sources';

/** Until the server confirms a write, the SDK guesses its times by the device's clock, which may be far off. */
export function readStamped<Doc>(snapshot: DocumentSnapshot): Doc {
  const record = readRecord<Doc>(snapshot);
  if (!snapshot.metadata.hasPendingWrites) return record;
  const guessed = Object.entries<unknown>(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).filter(
    ([name, value]) => value instanceof Timestamp && snapshot.get(name) === null,
  );
  return { ...record, ...Object.fromEntries(guessed.map(([name]) => [name, serverNow()])) };
}

import { readServerTime } from '@nearhand/shared/core';
import { createStoredValue } from '../storage/stored-value';
import { invokeOperation } from './invoke-operation';

const storedOffset = createStoredValue<number>('clockOffset');
let offsetMs = 0;

/** The server's time. Use it for every age, deadline and record: a device's own clock can be far off. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

export async function restoreClockOffset(): Promise<void> {
  offsetMs = (await storedOffset.read()) ?? 0;
}

/** Rejects when the server cannot be reached within `timeoutMs`. */
export async function syncClock(timeoutMs?: number): Promise<void> {
  const sentAt = Date.now();
  const { now } = await invokeOperation(readServerTime, {}, timeoutMs);
  // The server read its clock somewhere between sending and receiving. A slow reply must not move a right clock.
  const corrected = Math.min(Math.max(offsetMs, now - Date.now()), now - sentAt);
  if (corrected === offsetMs) return;
  offsetMs = corrected;
  await storedOffset.write(offsetMs);
}

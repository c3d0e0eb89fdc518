import { readServerTime } from '@nearhand/shared/core';
import { createStoredValue } from '../storage/stored-value';
import { invokeOperation } from './invoke-operation';

const storedOffset = createStoredValue<number>('clockOffset');
let offsetMs = 0;

/** Returns the device time corrected by `offsetMs`. Use it for all timestamps, ages and deadlines. */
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
  // `now` was sampled during the round trip, so `offsetMs` is only clamped to the interval that this implies.
  const corrected = Math.min(Math.max(offsetMs, now - Date.now()), now - sentAt);
  if (corrected === offsetMs) return;
  offsetMs = corrected;
  await storedOffset.write(offsetMs);
}

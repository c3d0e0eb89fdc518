import { ICE_SETTINGS_MAX_AGE_MS, readIceSettings, type IceSettings } from '@nearhand/shared/calls';
import { getServerTime } from '../clock';
import { invokeOperation } from '../invoke-operation';

const REQUEST_TIMEOUT_MS = 20_000;

let cached: { userId: string; requestedAt: number; settings: Promise<IceSettings> } | null = null;

/** Fetches the STUN and TURN settings, or reuses `userId`'s if they are younger than `maxAgeMs`. */
export function getIceSettings(userId: string, maxAgeMs = ICE_SETTINGS_MAX_AGE_MS): Promise<IceSettings> {
  if (cached?.userId === userId && getServerTime() - cached.requestedAt < maxAgeMs) return cached.settings;
  const previous = cached;
  const settings = invokeOperation(readIceSettings, {}, REQUEST_TIMEOUT_MS).catch((error: unknown) => {
    // A failed refresh must not discard settings that are still valid.
    cached = previous;
    throw error;
  });
  cached = { userId, requestedAt: getServerTime(), settings };
  return settings;
}

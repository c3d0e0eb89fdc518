import { createHmac } from 'node:crypto';
import { TURN_CREDENTIAL_TTL_MS, type IceServer, type IceSettings } from '@nearhand/shared/calls';
import { createNotConfiguredError } from '@nearhand/shared/core';
import { requireSetting, type Settings } from '../core/settings';

/** Splits the comma-separated setting `name`. One malformed URL would make every `RTCPeerConnection` throw. */
function parseServerUrls(settings: Settings, name: string, pattern: RegExp): string[] {
  const urls = (settings[name] ?? '')
    .split(',')
    .map((url) => url.trim())
    .filter(Boolean);
  if (!urls.every((url) => pattern.test(url))) throw createNotConfiguredError(name);
  return urls;
}

/** Time-limited credentials in the TURN REST API format, which coturn verifies with `use-auth-secret`. */
function createTurnCredentials(secret: string, userId: string, nowMs: number): Omit<IceServer, 'urls'> {
  const username = `${Math.floor((nowMs + TURN_CREDENTIAL_TTL_MS) / 1000)}:${userId}`;
  return { username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}

/** With no settings there are no ICE servers, and calls connect only where a direct route exists. */
export function buildIceSettings(settings: Settings, userId: string, nowMs: number): IceSettings {
  const stunUrls = parseServerUrls(settings, 'STUN_URLS', /^stuns?:[^\s/?]+$/);
  const turnUrls = parseServerUrls(settings, 'TURN_URLS', /^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/);
  const relayOnly = settings.TURN_RELAY_ONLY?.trim() === 'true';
  if (relayOnly && turnUrls.length === 0) throw createNotConfiguredError('TURN_URLS');

  const iceServers: IceServer[] = [];
  if (stunUrls.length > 0) iceServers.push({ urls: stunUrls });
  if (turnUrls.length > 0) {
    iceServers.push({
      urls: turnUrls,
      ...createTurnCredentials(requireSetting(settings, 'TURN_SECRET'), userId, nowMs),
    });
  }
  return { iceServers, relayOnly };
}

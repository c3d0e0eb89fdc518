import { generateId } from '../ids';

const STORAGE_KEY = 'nearhand.deviceId.1';

/** Unique per tab, and stable across reloads of that tab. */
export async function getDeviceId(): Promise<string> {
  const deviceId = sessionStorage.getItem(STORAGE_KEY) ?? generateId();
  sessionStorage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}

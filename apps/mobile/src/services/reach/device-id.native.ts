import { createStoredValue } from '../../storage/stored-value';
import { generateId } from '../ids';

const storedDeviceId = createStoredValue<string>('deviceId');
let cachedDeviceId: Promise<string> | undefined;

async function loadDeviceId(): Promise<string> {
  const deviceId = (await storedDeviceId.read()) ?? generateId();
  await storedDeviceId.write(deviceId);
  return deviceId;
}

/** Stable across restarts, so that an app killed during a call rejoins it. */
export function getDeviceId(): Promise<string> {
  return (cachedDeviceId ??= loadDeviceId());
}

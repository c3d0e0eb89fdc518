import { registerPushAddress, unregisterPushAddress, type PushAddress } from '@nearhand/shared/reach';
import { Mutex } from 'async-mutex';
import { getAppDependencies } from '../../config/dependencies';
import { createStoredValue } from '../../storage/stored-value';
import { invokeOperation } from '../invoke-operation';

/** Cleared only after the server confirms unregistration, so that a failed attempt can be repeated. */
const storedAddress = createStoredValue<PushAddress>('pushAddress');
/** Preserves the order of a sign-out and the next sign-in on the server. */
const registrationMutex = new Mutex();

export function registerAddress(address: PushAddress): Promise<void> {
  return registrationMutex.runExclusive(async () => {
    await storedAddress.write(address);
    await invokeOperation(registerPushAddress, { address });
  });
}

/** No-op until the notification permission is granted. */
export async function registerDevice(): Promise<void> {
  const { push } = getAppDependencies();
  // A pending unregistration would invalidate the address that is read here.
  await registrationMutex.waitForUnlock();
  if ((await push.getStatus()) === 'granted') await registerAddress(await push.getAddress());
}

/** Unregisters from both the platform and the server; either one stops the previous user's notifications. */
export function unregisterDevice(): Promise<void> {
  return registrationMutex.runExclusive(async () => {
    const address = await storedAddress.read();
    if (!address) return;
    await Promise.all([
      getAppDependencies().push.unregister().catch(console.warn),
      invokeOperation(unregisterPushAddress, { address }),
    ]);
    await storedAddress.clear();
  });
}

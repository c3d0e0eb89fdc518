import { dropPushAddress, registerPushAddress, type PushAddress } from '@nearhand/shared/reach';
import { appParts } from '../../config/parts';
import { storedValue } from '../../storage/stored-value';
import { invoke } from '../invoke';

/** What the server knows this device by. It stays until the server has confirmed forgetting it. */
const registered = storedValue<PushAddress>('pushAddress');
let lastTurn: Promise<unknown> = Promise.resolve();

/** A quick sign-out and sign-in must reach the server in that order. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = lastTurn.then(work, work);
  lastTurn = turn;
  return turn;
}

export function registerAddress(address: PushAddress): Promise<void> {
  return inTurn(async () => {
    await registered.write(address);
    await invoke(registerPushAddress, { address });
  });
}

/** Does nothing until the person has allowed notifications. */
export async function registerDevice(): Promise<void> {
  const { push } = appParts();
  if ((await push.status()) === 'on') await registerAddress(await push.address());
}

/** Both ends forget the address: either is enough to stop the last person's notices. */
export function releaseDevice(): Promise<void> {
  return inTurn(async () => {
    const address = await registered.read();
    if (!address) return;
    await Promise.all([appParts().push.forget().catch(console.warn), invoke(dropPushAddress, { address })]);
    await registered.clear();
  });
}

import { storedValue } from '../../storage/stored-value';
import { newId } from '../ids';

const storedId = storedValue<string>('deviceId');
let loaded: Promise<string> | undefined;

async function loadId(): Promise<string> {
  const id = (await storedId.read()) ?? newId();
  await storedId.write(id);
  return id;
}

/** The same after a restart, so that a phone that died in a call comes back into it. */
export function deviceId(): Promise<string> {
  return (loaded ??= loadId());
}

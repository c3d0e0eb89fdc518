import { newId } from '../ids';

const KEY = 'nearhand.deviceId.1';

/** Each tab is a device of its own, and is still the same one after a reload. */
export async function deviceId(): Promise<string> {
  const id = sessionStorage.getItem(KEY) ?? newId();
  sessionStorage.setItem(KEY, id);
  return id;
}

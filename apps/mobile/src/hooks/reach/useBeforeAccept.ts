import { useRegistration } from '../useRegistration';

const callbacks = new Set<() => Promise<void>>();

/** Runs `callback` when the user accepts a call. The acceptance is written once it resolves. */
export function useBeforeAccept(callback: () => Promise<void>): void {
  useRegistration(callbacks, callback);
}

export async function runBeforeAcceptCallbacks(): Promise<void> {
  await Promise.all([...callbacks].map((callback) => callback()));
}

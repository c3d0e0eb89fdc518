import { useEffect } from 'react';

const callbacks = new Set<() => Promise<void>>();

/** Runs `callback` when the user accepts a call. The acceptance is written once it resolves. */
export function useBeforeAccept(callback: () => Promise<void>): void {
  useEffect(() => {
    callbacks.add(callback);
    return () => void callbacks.delete(callback);
  }, [callback]);
}

export async function runBeforeAcceptCallbacks(): Promise<void> {
  await Promise.all([...callbacks].map((callback) => callback()));
}

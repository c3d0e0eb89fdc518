import { useRef, useState } from 'react';
import { showError } from '../services/toast';

export interface Action<Args extends unknown[]> {
  /** Never rejects: a failure shows as a toast. A second tap while it runs does nothing. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): Action<Args> {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy };
}

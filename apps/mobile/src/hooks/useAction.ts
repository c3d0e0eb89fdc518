import { useRef, useState } from 'react';
import { describeError, showError } from '../services/toast';

export interface Action<Args extends unknown[]> {
  /** Never rejects: a failure is shown as a toast. Calls made while `busy` are ignored. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** The message of the last run's failure, for screens that keep it visible after the toast. */
  error?: string;
}

export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): Action<Args> {
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ busy: false });
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
    } catch (error) {
      showError(error);
      setState({ busy: false, error: describeError(error) });
    } finally {
      isRunning.current = false;
    }
  }
  return { run, ...state };
}

import { AppError } from '../core';

const INACTIVITY_TIMEOUT_MS = 60_000;

/**
 * Rejects when `signal` aborts or `task` has not called `reportActivity` for INACTIVITY_TIMEOUT_MS.
 * A dead connection often raises no error, and a total timeout would cancel slow but healthy transfers.
 */
export async function runWithInactivityTimeout<Result>(
  signal: AbortSignal | undefined,
  task: (signal: AbortSignal, reportActivity: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const aborted = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new AppError('unavailable', 'offline.errors.stalled')),
    );
  });
  let timer = setTimeout(abortTask, INACTIVITY_TIMEOUT_MS);
  const reportActivity = (): void => {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(abortTask, INACTIVITY_TIMEOUT_MS);
  };

  signal?.addEventListener('abort', abortTask);
  if (signal?.aborted) abortTask();
  try {
    if (controller.signal.aborted) return await aborted;
    return await Promise.race([aborted, task(controller.signal, reportActivity)]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTask);
  }
}

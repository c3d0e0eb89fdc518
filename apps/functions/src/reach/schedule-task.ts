import type { ReachContext } from './reach-context.types';

/** Allows for clock skew between the task queue and this instance. */
const CLOCK_SKEW_SECONDS = 1;

export interface TaskPayloads {
  checkCall: {
    callId: string;
    dueAt: number;
    /** True reschedules the check until the call ends. */
    recurring: boolean;
  };
  checkRequest: { requestId: string; dueAt: number };
}

/** Enqueues `job` to run no earlier than `payload.dueAt`. */
export function scheduleTask<Job extends keyof TaskPayloads>(
  { enqueueTask, now }: ReachContext,
  job: Job,
  payload: TaskPayloads[Job],
): Promise<void> {
  return enqueueTask(
    job,
    payload,
    Math.max(0, Math.ceil((payload.dueAt - now()) / 1000)) + CLOCK_SKEW_SECONDS,
  );
}

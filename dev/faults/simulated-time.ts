import { install } from '@sinonjs/fake-timers';

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Runs `scenario` on a fake clock that jumps from timer to timer. */
export async function runInSimulatedTime<Result>(scenario: () => Promise<Result>): Promise<Result> {
  const clock = install({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  try {
    let isSettled = false;
    const result = scenario();
    void Promise.allSettled([result]).then(() => (isSettled = true));
    await clock.tickAsync(0);
    while (!isSettled) {
      if (clock.countTimers() === 0)
        throw new Error('Deadlock: the scenario is pending and no timer is scheduled.');
      await clock.nextAsync();
    }
    return await result;
  } finally {
    clock.uninstall();
  }
}

import { createKeyedMutex, type InstanceCoordinator } from '@nearhand/shared/offline';

const runExclusive = createKeyedMutex();

/** For a platform that runs one app instance: locks are in-process and there is nobody to notify. */
export function createSingleInstanceCoordinator(userId: string): InstanceCoordinator {
  return {
    runExclusive: (key, task) => runExclusive(`${userId}/${key}`, task),
    broadcastChange: () => undefined,
    subscribe: () => () => undefined,
  };
}

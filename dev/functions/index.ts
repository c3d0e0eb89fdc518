import type { CoreDependencies } from '@nearhand/functions/core/dependencies';
import { createCoreDependencies } from '@nearhand/functions/create-core-dependencies';
import { createFunctions } from '@nearhand/functions/create-functions';
import { createFileDependencies } from './files';
import { createPushDependencies } from './push';

const real = createCoreDependencies(process.env);

const core: CoreDependencies = {
  ...real,
  // The emulator ignores `scheduleDelaySeconds`, so `delaySeconds` is applied with a timer.
  async enqueueTask(job, data, delaySeconds): Promise<void> {
    if (!delaySeconds) return real.enqueueTask(job, data);
    setTimeout(() => real.enqueueTask(job, data).catch(console.error), delaySeconds * 1000).unref();
  },
};

export const { api, heavyApi, jobs } = createFunctions({
  ...core,
  ...createFileDependencies(core),
  ...createPushDependencies(core),
});

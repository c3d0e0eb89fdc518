import { onCall, type CallableFunction } from 'firebase-functions/https';
import { FEATURE_MODULES } from './feature-modules';
import { createDispatcher } from './core/dispatch';
import type { ServerDependencies } from './core/dependencies';

interface DeployedFunctions {
  api: CallableFunction<unknown, Promise<unknown>>;
  heavyApi: CallableFunction<unknown, Promise<unknown>>;
  jobs: Record<string, unknown>;
}

export function createFunctions(dependencies: ServerDependencies): DeployedFunctions {
  const handlers = FEATURE_MODULES.flatMap((featureModule) => featureModule.handlers);
  const light = handlers.filter(({ operation }) => !operation.heavy);
  const heavy = handlers.filter(({ operation }) => operation.heavy);
  return {
    api: onCall({ memory: '512MiB' }, createDispatcher(light, dependencies)),
    heavyApi: onCall(
      { memory: '2GiB', cpu: 2, concurrency: 4, timeoutSeconds: 300 },
      createDispatcher(heavy, dependencies),
    ),
    jobs: Object.fromEntries(
      FEATURE_MODULES.flatMap((featureModule) =>
        Object.entries(featureModule.createJobs?.(dependencies) ?? {}),
      ),
    ),
  };
}

import { parseEnv } from 'node:util';
import { setGlobalOptions } from 'firebase-functions/options';
import { createFileDependencies } from './entry/files';
import { createPushDependencies } from './entry/push';
import type { Settings } from './src/core/settings';
import { createCoreDependencies } from './src/create-core-dependencies';
import { createFunctions } from './src/create-functions';

// The settings hold passwords and keys, so the whole file is one secret in Secret Manager.
setGlobalOptions({ secrets: ['NEARHAND_SETTINGS'] });
const core = createCoreDependencies(parseEnv(process.env.NEARHAND_SETTINGS ?? '') as Settings);

export const { api, heavyApi, jobs } = createFunctions({
  ...core,
  ...createFileDependencies(core),
  ...createPushDependencies(core),
});

import type { PushDependencies } from '../src/services/reach/dependencies';

export function createPushDependencies(): PushDependencies {
  return {};
}

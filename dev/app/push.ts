import type { PushDependencies } from '@nearhand/mobile/src/services/reach/dependencies';

export function createPushDependencies(): PushDependencies {
  return {};
}

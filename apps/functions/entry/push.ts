import type { CoreDependencies } from '../src/core/dependencies';
import type { PushDependencies } from '../src/reach/dependencies';

export function createPushDependencies(_core: CoreDependencies): PushDependencies {
  return {};
}

import type { CoreDependencies } from '@nearhand/functions/core/dependencies';
import type { PushDependencies } from '@nearhand/functions/reach/dependencies';

export function createPushDependencies(_core: CoreDependencies): PushDependencies {
  return {};
}

import type { CoreDependencies } from '@nearhand/functions/core/dependencies';
import type { FileDependencies } from '@nearhand/functions/offline/dependencies';

export function createFileDependencies(_core: CoreDependencies): FileDependencies {
  return {};
}

import type { CoreDependencies } from '../src/core/dependencies';
import type { FileDependencies } from '../src/offline/dependencies';

export function createFileDependencies(_core: CoreDependencies): FileDependencies {
  return {};
}

import type { MediaStoreDependencies } from '@nearhand/mobile/src/services/offline/dependencies';

export function createMediaStoreDependencies(): MediaStoreDependencies {
  return {};
}

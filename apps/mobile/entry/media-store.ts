import type { MediaStoreDependencies } from '../src/services/offline/dependencies';

export function createMediaStoreDependencies(): MediaStoreDependencies {
  return {};
}

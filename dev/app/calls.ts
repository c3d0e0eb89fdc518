import type { CallDependencies } from '@nearhand/mobile/src/services/calls/dependencies';

export function createCallDependencies(): CallDependencies {
  return {};
}

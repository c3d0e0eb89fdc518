import type { CallDependencies } from '../src/services/calls/dependencies';

export function createCallDependencies(): CallDependencies {
  return {};
}

import { createCallDependencies as createBrowserCallDependencies } from '@nearhand/mobile/entry/calls.web';
import type { CallDependencies } from '@nearhand/mobile/src/services/calls/dependencies';
import { onScreenTorch } from '../stand-ins/calls/on-screen-torch';

export function createCallDependencies(): CallDependencies {
  return createBrowserCallDependencies({ torch: onScreenTorch });
}

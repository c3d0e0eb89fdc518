import type { CoreDependencies } from '../src/core/dependencies';
import type { PushDependencies } from '../src/reach/dependencies';
import { createPlatformSender } from '../src/reach/push/platform-sender';

export function createPushDependencies(core: CoreDependencies): PushDependencies {
  return { sendPush: createPlatformSender(core) };
}

import type { PushDependencies } from '../src/services/reach/dependencies';
import { createPushChannel } from '../src/services/reach/push-channel';

export function createPushDependencies(): PushDependencies {
  return { push: createPushChannel({ vapidPublicKey: process.env.EXPO_PUBLIC_VAPID_PUBLIC_KEY }) };
}

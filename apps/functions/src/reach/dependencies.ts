import type { PushSender } from './push/push.types';

export interface PushDependencies {
  sendPush: PushSender;
}

import type { PushChannel } from './push-channel.types';

export interface PushDependencies {
  push: PushChannel;
}

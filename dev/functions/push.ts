import type { CoreDependencies } from '@nearhand/functions/core/dependencies';
import { requireSetting } from '@nearhand/functions/core/settings';
import type { PushDependencies } from '@nearhand/functions/reach/dependencies';
import type { PushResult } from '@nearhand/functions/reach/push/push.types';
import type { RecordedPush } from '../stand-ins/start-push-recorder';

/** Sends every notification to the local push recorder. */
export function createPushDependencies({ settings }: CoreDependencies): PushDependencies {
  return {
    async sendPush(address, notification, ttlSeconds): Promise<PushResult> {
      const body = JSON.stringify({ address, notification, ttlSeconds } satisfies RecordedPush);
      await fetch(requireSetting(settings, 'PUSH_RECORDER_URL'), { method: 'POST', body });
      return 'sent';
    },
  };
}

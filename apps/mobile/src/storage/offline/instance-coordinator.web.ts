import type { InstanceCoordinator } from '@nearhand/shared/offline';
import { createSingleInstanceCoordinator } from './single-instance-coordinator';

/** Coordinates the tabs that share `userId`'s outbox. */
export function createInstanceCoordinator(userId: string): InstanceCoordinator {
  // Web Locks exist only in secure contexts, which excludes plain HTTP on a local network.
  if (!isSecureContext) return createSingleInstanceCoordinator(userId);

  const channelName = `nearhand/${userId}`;
  let channel: BroadcastChannel | null = null;
  return {
    runExclusive: async (key, task) => navigator.locks.request(`${channelName}/${key}`, task),
    broadcastChange: (entryId) => channel?.postMessage(entryId),
    subscribe(listener): () => void {
      channel = new BroadcastChannel(channelName);
      channel.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data));
      return () => {
        channel?.close();
        channel = null;
      };
    },
  };
}

import {
  createBrowserHardware,
  DeviceSession,
  type CaptureHardware,
  type TransportState,
} from '@nearhand/media/device-session';
import { IDLE_DEVICE_STATUS, type DeviceStatus, type StillImage } from '@nearhand/shared/calls';

/** A `MediaSession` without a network: every other user in the roster echoes the local tracks and messages. */
export class LoopbackSession extends DeviceSession {
  private remoteIds: string[] = [];
  private echoedStatus = IDLE_DEVICE_STATUS;

  constructor(userId: string, hardware: Partial<CaptureHardware> = {}) {
    super(userId, { ...createBrowserHardware(), ...hardware });
  }

  async setRoster(userIds: string[]): Promise<void> {
    this.remoteIds = userIds.filter((userId) => userId !== this.userId);
    this.syncState();
  }

  async send(topic: string, payload: unknown, toId?: string): Promise<void> {
    if (!this.echoedStatus.joined) return;
    for (const fromId of this.remoteIds) {
      if (toId === undefined || toId === fromId) this.events.emit('message', { topic, payload, fromId });
    }
  }

  protected getTransportState(): TransportState {
    const { audioTrack, videoTrack } = this.devices;
    return {
      remoteFeeds: this.remoteIds.map((userId) => ({
        feed: { ...this.echoedStatus, userId, connectionState: 'connected' },
        audioTrack,
        videoTrack,
      })),
      isBandwidthLow: false,
      stillsRecommended: false,
      superseded: false,
    };
  }

  protected syncOutgoingMedia(status: DeviceStatus): void {
    if (JSON.stringify(status) === JSON.stringify(this.echoedStatus)) return;
    this.echoedStatus = status;
    queueMicrotask(() => this.syncState());
  }

  protected async fetchRemoteStill(userId: string): Promise<StillImage> {
    const still = await this.grabFrame(userId);
    this.events.emit('preview', still);
    return still;
  }

  protected closeTransport(): void {
    this.remoteIds = [];
  }
}

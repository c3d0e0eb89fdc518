import type { FeedPlayer } from './feed-player';

const FRAME_REPEAT_DELAY_MS = 250;

/** Runs a worker and answers each of its `request-frame` messages with one video frame. */
export class FrameFeeder {
  private readonly scriptUrl: string;
  private readonly worker: Worker;
  /** Null once the video has presented a newer frame than the last one sent. */
  private frameCallback: { video: HTMLVideoElement; handle: number } | null = null;
  private repeatTimer: ReturnType<typeof setTimeout> | undefined;
  private isFrameRequested = false;
  private closed = false;

  constructor(
    source: string,
    private readonly getPlayer: () => FeedPlayer | undefined,
    onMessage: (message: unknown) => void,
  ) {
    this.scriptUrl = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
    this.worker = new Worker(this.scriptUrl);
    this.worker.onerror = () => onMessage({ type: 'error' });
    this.worker.onmessage = ({ data }: MessageEvent<{ type?: string } | null>) => {
      if (data?.type !== 'request-frame') return onMessage(data);
      this.waitForFrame();
      if (!this.frameCallback) void this.sendFrame();
    };
  }

  postMessage(message: unknown): void {
    this.worker.postMessage(message);
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.repeatTimer);
    this.cancelFrameCallback();
    this.worker.terminate();
    URL.revokeObjectURL(this.scriptUrl);
  }

  private waitForFrame(): void {
    this.isFrameRequested = true;
    clearTimeout(this.repeatTimer);
    if (!this.closed) this.repeatTimer = setTimeout(() => void this.sendFrame(), FRAME_REPEAT_DELAY_MS);
  }

  private async sendFrame(): Promise<void> {
    const player = this.getPlayer();
    if (!player?.frameSize) return this.waitForFrame();
    this.isFrameRequested = false;
    clearTimeout(this.repeatTimer);
    this.requestFrameCallback(player.video);
    try {
      const bitmap = await createImageBitmap(player.video);
      this.worker.postMessage({ type: 'frame', bitmap }, [bitmap]);
    } catch {
      // `createImageBitmap` rejects if the track is replaced while it runs.
      this.waitForFrame();
    }
  }

  private requestFrameCallback(video: HTMLVideoElement): void {
    this.cancelFrameCallback();
    const handle = video.requestVideoFrameCallback(() => {
      this.frameCallback = null;
      if (this.isFrameRequested) void this.sendFrame();
    });
    this.frameCallback = { video, handle };
  }

  private cancelFrameCallback(): void {
    this.frameCallback?.video.cancelVideoFrameCallback(this.frameCallback.handle);
    this.frameCallback = null;
  }
}

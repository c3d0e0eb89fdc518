import type { StillImage } from '@nearhand/shared/calls';
import { encodeImage, FULL_QUALITY_ENCODING, toDataUrl, type ImageEncoding } from '../device-session';
import type { Bytes, WireMessage } from './wire-format';

type ImageMessage = Extract<WireMessage, { kind: 'image' }>;

const ENCODINGS: Record<ImageMessage['purpose'], ImageEncoding> = {
  preview: { maxSide: 240, qualities: [0.4, 0.15], maxBytes: 3000, type: 'image/webp' },
  periodic: { maxSide: 640, qualities: [0.5, 0.25], maxBytes: 14_000, type: 'image/webp' },
  /** On a slow link. Small print needs resolution, so only the quality is reduced. */
  full: { maxSide: 1280, qualities: [0.75, 0.5, 0.3], maxBytes: 36_000, type: 'image/webp' },
};
const PERIODIC_STILL_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 90_000;

export interface StillExchangeOptions {
  /** Returns null unless the local video is already shared with this peer. */
  copyLocalFrame(): HTMLCanvasElement | null;
  isLinkSlow(): boolean;
  sendMessage(message: WireMessage, body?: Bytes): Promise<void>;
  /** Runs `transfer`, pausing the outgoing video meanwhile if the link is slow. */
  runTransfer(transfer: () => Promise<unknown>): Promise<void>;
  onPreview(preview: StillImage): void;
  onPeriodicStill(still: ImageBitmap): void;
}

/** Exchanges still images with one peer: full-resolution ones on request, and periodic ones in place of video. */
export class StillExchange {
  private pendingRequest: Promise<StillImage | null> | null = null;
  private resolveRequest: ((still: StillImage | null) => void) | null = null;
  private isResponding = false;
  private nextPeriodicStillTimeMs = 0;

  constructor(private readonly options: StillExchangeOptions) {}

  /** Concurrent calls share one request. */
  async requestStill(): Promise<StillImage> {
    this.pendingRequest ??= this.sendRequest();
    const still = await this.pendingRequest;
    if (!still) throw new Error('The still request timed out, was refused or lost its connection');
    return still;
  }

  cancelRequest(): void {
    this.resolveRequest?.(null);
  }

  async handleRequest(): Promise<void> {
    const frame = this.options.copyLocalFrame();
    if (!frame || this.isResponding) return this.options.sendMessage({ kind: 'still-unavailable' });
    this.isResponding = true;
    try {
      await this.options.runTransfer(async () => {
        const fullEncoding = this.options.isLinkSlow() ? ENCODINGS.full : FULL_QUALITY_ENCODING;
        await this.sendImage('preview', encodeImage(frame, ENCODINGS.preview));
        await this.sendImage('full', encodeImage(frame, fullEncoding));
      });
    } catch {
      await this.options.sendMessage({ kind: 'still-unavailable' });
    } finally {
      this.isResponding = false;
    }
  }

  /** Skipped while a requested still is in transit in either direction. */
  async sendPeriodicStillIfDue(): Promise<void> {
    if (this.isResponding || this.pendingRequest || performance.now() < this.nextPeriodicStillTimeMs) return;
    const frame = this.options.copyLocalFrame();
    if (!frame) return;
    this.nextPeriodicStillTimeMs = Infinity;
    try {
      await this.sendImage('periodic', encodeImage(frame, ENCODINGS.periodic));
    } finally {
      this.nextPeriodicStillTimeMs = performance.now() + PERIODIC_STILL_INTERVAL_MS;
    }
  }

  async handleImage({ purpose, type, width, height }: ImageMessage, body: Bytes): Promise<void> {
    const blob = new Blob([body], { type });
    if (purpose === 'periodic') {
      const bitmap = await createImageBitmap(blob);
      this.options.onPeriodicStill(bitmap);
      return bitmap.close();
    }
    const image = { uri: await toDataUrl(blob), mimeType: type, width, height };
    if (purpose === 'full') this.resolveRequest?.(image);
    else if (this.pendingRequest) this.options.onPreview(image);
  }

  private async sendRequest(): Promise<StillImage | null> {
    const response = new Promise<StillImage | null>((resolve) => (this.resolveRequest = resolve));
    const timeout = setTimeout(() => this.cancelRequest(), REQUEST_TIMEOUT_MS);
    void this.options.sendMessage({ kind: 'still-request' });
    // Outgoing video would delay the acknowledgements that pace the response.
    await this.options.runTransfer(() => response);
    clearTimeout(timeout);
    this.pendingRequest = this.resolveRequest = null;
    return response;
  }

  private async sendImage(
    purpose: ImageMessage['purpose'],
    { uri, mimeType, width, height }: StillImage,
  ): Promise<void> {
    const type = mimeType === 'image/webp' ? mimeType : 'image/jpeg';
    const body = Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) =>
      character.charCodeAt(0),
    );
    await this.options.sendMessage({ kind: 'image', purpose, type, width, height }, body);
  }
}

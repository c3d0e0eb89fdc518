import type {
  DeviceKind,
  MediaCommands,
  MediaEvents,
  MediaSessionOptions,
  Signal,
  TextChannel,
} from '@nearhand/shared/calls';
import { createBirpc, type BirpcReturn } from 'birpc';

/** The procedures that the web view page exposes to the app. */
export interface PageApi {
  runCommand(command: keyof MediaCommands, args: unknown[]): Promise<unknown>;
  deliverSignals(signals: Signal[]): void;
  /** Returns the chunk as Base64, or an empty string when `chunkIndex` is past the end. */
  readRecordingChunk(uri: string, chunkIndex: number): Promise<string>;
  addScreenCandidate(candidate: string): void;
  endScreenCapture(): void;
}

/** The procedures that the app exposes to the web view page. */
export interface AppApi {
  getOptions(): Omit<MediaSessionOptions, 'signalling'> & { canShareScreen: boolean };
  notifyReady(): void;
  emitEvent(event: keyof MediaEvents, args: unknown[]): void;
  publishSignal(signal: Signal): void;
  requestPermission(kind: DeviceKind): Promise<boolean>;
  /** Returns the answer SDP, or null if the user denies screen capture. */
  startScreenCapture(offerSdp: string): Promise<string | null>;
  stopScreenCapture(): void;
}

export function createRpc<Remote extends object, Local extends object>(
  channel: TextChannel,
  localApi: Local,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(localApi, {
    ...channel,
    serialize: (message) =>
      JSON.stringify(message, (_key, value: unknown) => (value instanceof Error ? value.message : value)),
    deserialize: JSON.parse,
    // No timeout: a call may wait on a permission prompt indefinitely.
    timeout: -1,
  });
}

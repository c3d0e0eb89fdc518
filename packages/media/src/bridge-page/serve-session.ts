import type { MediaEvents, Signal, Signalling, TextChannel } from '@nearhand/shared/calls';
import { createRpc, type AppApi, type PageApi } from '../bridge';
import { toDataUrl } from '../device-session';
import { WebRtcSession } from '../webrtc';
import { RelayedScreen } from './relayed-screen';

const FORWARDED_EVENTS: (keyof MediaEvents)[] = [
  'state',
  'speakers',
  'message',
  'preview',
  'worker',
  'keepalive',
];
const RECORDING_CHUNK_BYTES = 512 * 1024;
/** Larger than the transmitted video, so that stills show small print. */
const PHONE_CAMERA_SIZE = { width: 1920, height: 1080 };

async function readRecordingChunk(uri: string, chunkIndex: number): Promise<string> {
  const recording = await (await fetch(uri)).blob();
  const chunk = recording.slice(chunkIndex * RECORDING_CHUNK_BYTES, (chunkIndex + 1) * RECORDING_CHUNK_BYTES);
  if (chunk.size > 0) return (await toDataUrl(chunk)).split(',')[1] ?? '';
  URL.revokeObjectURL(uri);
  return '';
}

/** The page side of the bridge: runs a `WebRtcSession` inside `parent`, controlled over `channel`. */
export async function serveSession(channel: TextChannel, parent: HTMLElement): Promise<void> {
  let signalListener: ((signals: Signal[]) => void) | null = null;
  const app = createRpc<AppApi, PageApi>(channel, {
    runCommand: (command, args): Promise<unknown> =>
      Reflect.apply(session[command], session, args) as Promise<unknown>,
    deliverSignals: (signals) => signalListener?.(signals),
    readRecordingChunk,
    addScreenCandidate: (candidate): void => void screen.addCandidate(candidate).catch(console.warn),
    endScreenCapture: (): void => screen.handleCaptureEnded(),
  });
  const screen: RelayedScreen = new RelayedScreen(app);
  const signalling: Signalling = {
    publish: (signal) => void app.publishSignal.asEvent(signal),
    subscribe(listener) {
      signalListener = listener;
      return () => (signalListener = null);
    },
  };

  const { canShareScreen, ...options } = await app.getOptions();
  const session: WebRtcSession = new WebRtcSession(
    { ...options, signalling },
    {
      cameraSize: PHONE_CAMERA_SIZE,
      screen: canShareScreen ? screen : null,
      requestPermission: (kind) => app.requestPermission(kind),
    },
  );
  for (const event of FORWARDED_EVENTS) {
    session.on(event, (...args: unknown[]) => void app.emitEvent.asEvent(event, args));
  }
  parent.append(session.element);
  await app.notifyReady();
}

import {
  createIdleMediaState,
  type DeviceKind,
  type MediaCommands,
  type MediaEvents,
  type MediaSession,
  type MediaSessionOptions,
  type Recording,
  type ScreenRelay,
  type TextChannel,
} from '@nearhand/shared/calls';
import { createNanoEvents } from 'nanoevents';
import pLimit from 'p-limit';
import { createRpc, type AppApi, type PageApi } from './protocol';

export interface BridgeHost {
  channel: TextChannel;
  screenRelay: ScreenRelay | null;
  requestPermission(kind: DeviceKind): Promise<boolean>;
  /** Creates the empty file that a recording is copied into. */
  createFile(mimeType: string): { uri: string; appendBase64(chunk: string): void };
}

/** Commands that reject after `close`. The others become no-ops, as they do on a closed browser session. */
const COMMANDS_WITH_RESULT: (keyof MediaCommands)[] = ['grabFrame', 'takeStill'];

/** The app-side proxy of a media session that runs in a web view. */
export function createBridgedSession(
  { signalling, ...options }: MediaSessionOptions,
  host: BridgeHost,
): MediaSession {
  const events = createNanoEvents<MediaEvents>();
  // Android shows one permission dialog at a time.
  const permissionQueue = pLimit(1);
  let state = createIdleMediaState(options.userId);
  let closed = false;
  let unsubscribeFromSignals: (() => void) | undefined;
  let resolveReady: () => void;
  const ready = new Promise<void>((resolve) => (resolveReady = resolve));
  events.on('state', (nextState) => (state = nextState));

  const page = createRpc<PageApi, AppApi>(host.channel, {
    getOptions: () => ({ ...options, canShareScreen: host.screenRelay !== null }),
    notifyReady(): void {
      if (closed) return;
      unsubscribeFromSignals ??= signalling.subscribe((signals) =>
        notifyPage(() => page.deliverSignals(signals)),
      );
      resolveReady();
    },
    emitEvent: (event, args) => events.emit(event, ...(args as Parameters<MediaEvents[typeof event]>)),
    publishSignal(signal): void {
      if (!closed) signalling.publish(signal);
    },
    requestPermission: (kind) => permissionQueue(() => !closed && host.requestPermission(kind)),
    startScreenCapture: async (offerSdp): Promise<string | null> =>
      host.screenRelay?.start(offerSdp, {
        onCandidate: (candidate) => notifyPage(() => page.addScreenCandidate(candidate)),
        onEnded: () => notifyPage(() => page.endScreenCapture()),
      }) ?? null,
    stopScreenCapture: () => host.screenRelay?.stop(),
  });

  /** Makes a call whose result is not needed. Pending calls reject on `close`, which is not an error. */
  function notifyPage(callPage: () => Promise<unknown>): void {
    if (closed) return;
    callPage().catch((error: unknown) => {
      if (!closed) console.warn('A notification to the call web view failed', error);
    });
  }

  function forwardCommand<Name extends keyof MediaCommands>(command: Name): MediaCommands[Name] {
    return (async (...args: unknown[]): Promise<unknown> => {
      await ready;
      // JSON would serialise a trailing undefined argument as null.
      while (args.length > 0 && args.at(-1) === undefined) args.pop();
      try {
        return await page.runCommand(command, args);
      } catch (cause) {
        if (closed && !COMMANDS_WITH_RESULT.includes(command)) return null;
        throw new Error(`Media command ${command} failed`, { cause });
      }
    }) as MediaCommands[Name];
  }

  async function stopRecording(): Promise<Recording | null> {
    const recording = await forwardCommand('stopRecording')();
    if (!recording) return null;
    const file = host.createFile(recording.mimeType);
    for (let chunkIndex = 0; ; chunkIndex++) {
      const chunk = await page.readRecordingChunk(recording.uri, chunkIndex);
      if (!chunk) return { ...recording, uri: file.uri };
      file.appendBase64(chunk);
    }
  }

  /** Does not wait for the page, which may have crashed or never loaded. Unmounting the web view releases it. */
  async function close(): Promise<void> {
    notifyPage(() => page.runCommand('close', []));
    closed = true;
    events.events = {};
    unsubscribeFromSignals?.();
    host.screenRelay?.stop();
    page.$close();
    resolveReady();
  }

  return {
    getState: () => state,
    on: (name, listener) => events.on(name, listener),
    setRoster: forwardCommand('setRoster'),
    join: forwardCommand('join'),
    setMicrophone: forwardCommand('setMicrophone'),
    setCamera: forwardCommand('setCamera'),
    flipCamera: forwardCommand('flipCamera'),
    setTorch: forwardCommand('setTorch'),
    setZoom: forwardCommand('setZoom'),
    setScreenShare: forwardCommand('setScreenShare'),
    setLowBandwidth: forwardCommand('setLowBandwidth'),
    setStillsOnly: forwardCommand('setStillsOnly'),
    setTiles: forwardCommand('setTiles'),
    send: forwardCommand('send'),
    grabFrame: forwardCommand('grabFrame'),
    takeStill: forwardCommand('takeStill'),
    startRecording: forwardCommand('startRecording'),
    stopRecording,
    startWorker: forwardCommand('startWorker'),
    postToWorker: forwardCommand('postToWorker'),
    stopWorker: forwardCommand('stopWorker'),
    close,
  };
}

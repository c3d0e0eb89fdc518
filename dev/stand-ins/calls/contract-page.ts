// The page of the `MediaSession` contract test. It connects the implementation under test to a user named "remote".
import { createBridgedSession } from '@nearhand/media/bridge';
import { serveSession } from '@nearhand/media/bridge-page';
import { WebRtcSession } from '@nearhand/media/webrtc';
import type {
  MediaSession,
  MediaSessionOptions,
  Recording,
  ScreenRelay,
  Signal,
  Signalling,
  TextChannel,
} from '@nearhand/shared/calls';
import { LoopbackSession } from './loopback-session';

export type Implementation = keyof typeof SESSION_FACTORIES;

declare global {
  var sessionUnderTest: MediaSession;
  var contractPage: { openSession: typeof openSession; getPeakAudioLevel: typeof getPeakAudioLevel };
}

const signals = new Map<string, Signal>();
const signalListeners = new Set<(signals: Signal[]) => void>();
const signalling: Signalling = {
  publish(signal) {
    signals.set(signal.endpointId, signal);
    signalListeners.forEach((listener) => listener([...signals.values()]));
  },
  subscribe(listener) {
    signalListeners.add(listener);
    queueMicrotask(() => listener([...signals.values()]));
    return () => signalListeners.delete(listener);
  },
};

function buildOptions(userId: string): MediaSessionOptions {
  return { userId, endpointId: userId, iceServers: [], relayOnly: false, signalling };
}

function toTextChannel(port: MessagePort): TextChannel {
  return {
    post: (text) => port.postMessage(text),
    on: (listener) => void (port.onmessage = ({ data }) => listener(String(data))),
  };
}

/** The browser's counterpart of the phone's native screen relay. */
function createScreenRelay(): ScreenRelay {
  let stopCapture: (() => void) | undefined;
  return {
    async start(offerSdp, { onCandidate }) {
      const tracks = (await navigator.mediaDevices.getDisplayMedia()).getTracks();
      const connection = new RTCPeerConnection();
      stopCapture = () => {
        connection.close();
        tracks.forEach((track) => track.stop());
      };
      connection.onicecandidate = ({ candidate }) => candidate && onCandidate(candidate.candidate);
      await connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
      tracks.forEach((track) => connection.addTrack(track));
      await connection.setLocalDescription();
      return connection.localDescription?.sdp ?? null;
    },
    stop: () => stopCapture?.(),
  };
}

const BRIDGE_FILE_URI = 'file:///recording';
const bridgeFileChunks: Uint8Array<ArrayBuffer>[] = [];

const SESSION_FACTORIES = {
  loopback(): MediaSession {
    const session = new LoopbackSession('local');
    document.body.append(session.element);
    return session;
  },
  webrtc(): MediaSession {
    const session = new WebRtcSession(buildOptions('local'));
    document.body.append(session.element);
    return session;
  },
  bridge(): MediaSession {
    const { port1, port2 } = new MessageChannel();
    void serveSession(toTextChannel(port2), document.body);
    return createBridgedSession(buildOptions('local'), {
      channel: toTextChannel(port1),
      screenRelay: createScreenRelay(),
      requestPermission: async () => true,
      createFile: () => ({
        uri: BRIDGE_FILE_URI,
        appendBase64: (chunk) =>
          bridgeFileChunks.push(Uint8Array.from(atob(chunk), (character) => character.charCodeAt(0))),
      }),
    });
  },
};

/** Like the loopback's remote user, this one has joined and echoes every message. */
async function startRemoteUser(): Promise<void> {
  const remote = new WebRtcSession(buildOptions('remote'));
  remote.on('message', ({ topic, payload }) => void remote.send(topic, payload));
  await remote.setRoster(['local', 'remote']);
  await remote.join({ facing: 'user', camera: true, microphone: true });
}

async function openSession(implementation: Implementation): Promise<void> {
  if (implementation !== 'loopback') await startRemoteUser();
  globalThis.sessionUnderTest = SESSION_FACTORIES[implementation]();
  await sessionUnderTest.setRoster(['local', 'remote']);
}

async function getPeakAudioLevel({ uri }: Recording): Promise<number> {
  const file = uri === BRIDGE_FILE_URI ? new Blob(bridgeFileChunks) : await fetch(uri);
  const audio = await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(await file.arrayBuffer());
  return audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample), 0);
}

globalThis.contractPage = { openSession, getPeakAudioLevel };

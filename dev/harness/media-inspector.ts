// An init script. It records every peer connection and captured track of a page, for tests and benchmarks.

export interface InboundStats {
  timestampMs: number;
  framesDecoded: number;
  frameWidth: number;
  frameHeight: number;
  videoBytes: number;
  audioBytes: number;
  audioEnergy: number;
  sampleCount: number;
  concealedSampleCount: number;
  localCandidateType: string;
  roundTripMs: number;
}

export interface ResourceCounts {
  openConnectionCount: number;
  connectedCount: number;
  liveTrackCount: number;
  captureRequestCount: number;
}

declare global {
  var mediaInspector: {
    getResourceCounts(): ResourceCounts;
    /** Statistics of the newest connected peer connection, or zeros if there is none. */
    getInboundStats(): Promise<InboundStats>;
    getCaptureRequests(): MediaStreamConstraints[];
  };
}

const connections: RTCPeerConnection[] = [];
const tracks: MediaStreamTrack[] = [];
const captureRequests: MediaStreamConstraints[] = [];

globalThis.RTCPeerConnection = class extends RTCPeerConnection {
  constructor(configuration?: RTCConfiguration) {
    super(configuration);
    connections.push(this);
  }
};

// `about:blank` is not a secure context and has no `mediaDevices`.
for (const method of navigator.mediaDevices ? (['getUserMedia', 'getDisplayMedia'] as const) : []) {
  const capture = navigator.mediaDevices[method].bind(navigator.mediaDevices);
  navigator.mediaDevices[method] = async (constraints: MediaStreamConstraints = {}): Promise<MediaStream> => {
    captureRequests.push(constraints);
    const stream = await capture(constraints);
    tracks.push(...stream.getTracks());
    return stream;
  };
}

const isConnected = ({ connectionState }: RTCPeerConnection): boolean => connectionState === 'connected';

async function getInboundStats(): Promise<InboundStats> {
  const report = await connections.filter(isConnected).at(-1)?.getStats();
  const entries = [...(report?.values() ?? [])] as (RTCInboundRtpStreamStats & RTCTransportStats)[];
  const video = entries.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'video');
  const audio = entries.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio');
  const pairId = entries.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
  const pair = report?.get(pairId ?? '') as RTCIceCandidatePairStats | undefined;
  const candidate = report?.get(pair?.localCandidateId ?? '') as { candidateType: string } | undefined;
  return {
    timestampMs: performance.now(),
    framesDecoded: video?.framesDecoded ?? 0,
    frameWidth: video?.frameWidth ?? 0,
    frameHeight: video?.frameHeight ?? 0,
    videoBytes: video?.bytesReceived ?? 0,
    audioBytes: audio?.bytesReceived ?? 0,
    audioEnergy: audio?.totalAudioEnergy ?? 0,
    sampleCount: audio?.totalSamplesReceived ?? 0,
    concealedSampleCount: audio?.concealedSamples ?? 0,
    localCandidateType: candidate?.candidateType ?? '',
    roundTripMs: (pair?.currentRoundTripTime ?? 0) * 1000,
  };
}

globalThis.mediaInspector = {
  getInboundStats,
  getCaptureRequests: () => captureRequests,
  getResourceCounts: () => ({
    openConnectionCount: connections.filter(({ signalingState }) => signalingState !== 'closed').length,
    connectedCount: connections.filter(isConnected).length,
    liveTrackCount: tracks.filter(({ readyState }) => readyState === 'live').length,
    captureRequestCount: captureRequests.length,
  }),
};

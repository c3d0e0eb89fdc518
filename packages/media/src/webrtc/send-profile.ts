import { CRITICAL_BANDWIDTH_KBPS, type Size } from '@nearhand/shared/calls';

export interface SendProfile {
  /** The frame is scaled to fit `maxLongSide` by `maxShortSide` in either orientation. */
  maxLongSide: number;
  maxShortSide: number;
  frameRate: number;
  videoKbps: number;
  audioKbps: number;
  degradation: RTCDegradationPreference;
}

const FULL: SendProfile = {
  maxLongSide: 1280,
  maxShortSide: 960,
  frameRate: 30,
  videoKbps: 1200,
  audioKbps: 32,
  degradation: 'balanced',
};
const LOW: SendProfile = {
  maxLongSide: 320,
  maxShortSide: 240,
  frameRate: 8,
  videoKbps: 138,
  audioKbps: 12,
  degradation: 'maintain-resolution',
};

export const SEND_PROFILES = {
  /** At the initial bandwidth estimate the encoder drops large frames, while a small one is sent at once. */
  startup: { ...FULL, maxLongSide: 320, maxShortSide: 240 },
  full: FULL,
  /** For a peer that does not show this video as its main feed. */
  thumbnail: { ...FULL, maxLongSide: 320, maxShortSide: 240, frameRate: 15, videoKbps: 400 },
  screen: {
    ...FULL,
    maxLongSide: 1920,
    maxShortSide: 1200,
    frameRate: 10,
    degradation: 'maintain-resolution',
  },
  low: LOW,
  /** Under 100 kbps, audio has priority. */
  critical: { ...LOW, frameRate: 2, videoKbps: 16 },
} as const satisfies Record<string, SendProfile>;

/** Audio with its headers, RTCP, pings and connectivity checks. */
const NON_VIDEO_KBPS = 42;
const TARGET_LINK_UTILIZATION = 0.9;

/** Lowers the bitrates of `profile` so that the call fits a slow link of `capacityKbps`. */
export function limitToCapacity(profile: SendProfile, capacityKbps: number): SendProfile {
  if (capacityKbps < CRITICAL_BANDWIDTH_KBPS) return SEND_PROFILES.critical;
  const videoKbps = Math.min(
    profile.videoKbps,
    Math.round(capacityKbps * TARGET_LINK_UTILIZATION) - NON_VIDEO_KBPS,
  );
  return { ...profile, videoKbps, audioKbps: LOW.audioKbps };
}

export function buildVideoEncoding(profile: SendProfile, { width, height }: Size): RTCRtpEncodingParameters {
  return {
    maxBitrate: profile.videoKbps * 1000,
    maxFramerate: profile.frameRate,
    scaleResolutionDownBy: Math.max(
      1,
      Math.max(width, height) / profile.maxLongSide,
      Math.min(width, height) / profile.maxShortSide,
    ),
  };
}

/** Requests 60 ms Opus packets. At the default 20 ms, packet headers alone use 25 kbps. */
export function setAudioPacketTime(sdp: string): string {
  return sdp.replace(/^a=rtpmap:\d+ opus\/.*\r\n/im, '$&a=ptime:60\r\n');
}

import {
  mediaDevices,
  RTCPeerConnection,
  type MediaStream,
  type RTCIceCandidate,
} from '@fishjam-cloud/react-native-webrtc';
import type { ScreenRelay } from '@nearhand/shared/calls';
import { Platform } from 'react-native';

/** Halves the pixel count of a phone screen while keeping its text readable. */
const RESOLUTION_SCALE = 0.7;

async function captureScreen(): Promise<MediaStream | null> {
  try {
    return await mediaDevices.getDisplayMedia({ android: { resolutionScale: RESOLUTION_SCALE } });
  } catch (error) {
    // The native module rejects with code "DOMException" and message "NotAllowedError".
    if ((error as { message?: string }).message === 'NotAllowedError') return null;
    throw error;
  }
}

/** Null on iOS, where the library needs a Broadcast Upload Extension and ships no config plugin that adds one. */
export function createScreenRelay(): ScreenRelay | null {
  if (Platform.OS !== 'android') return null;
  let activeCapture: { stream: MediaStream; connection: RTCPeerConnection } | null = null;
  let isStopped = false;

  return {
    async start(offerSdp, listener): Promise<string | null> {
      isStopped = false;
      const stream = await captureScreen();
      const track = stream?.getVideoTracks()[0];
      // `stop` may have run while the system prompt was open.
      if (!stream || !track || isStopped) {
        stream?.release();
        return null;
      }
      const connection = new RTCPeerConnection();
      activeCapture = { stream, connection };
      track.onended = listener.onEnded;
      connection.onicecandidate = ({ candidate }: { candidate: RTCIceCandidate | null }): void => {
        if (candidate) listener.onCandidate(candidate.candidate);
      };
      await connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
      connection.addTrack(track, stream);
      await connection.setLocalDescription();
      return connection.localDescription?.sdp ?? null;
    },

    stop(): void {
      isStopped = true;
      activeCapture?.connection.close();
      activeCapture?.stream.release();
      activeCapture = null;
    },
  };
}

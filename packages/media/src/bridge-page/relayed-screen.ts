import type { ScreenCapture } from '../device-session';

interface NativeCapturer {
  startScreenCapture(offerSdp: string): Promise<string | null>;
  stopScreenCapture(): Promise<void>;
}

/** Receives the app's native screen capture as a track, because web views lack `getDisplayMedia`. */
export class RelayedScreen implements ScreenCapture {
  private relay: { connection: RTCPeerConnection; negotiation: Promise<void>; onEnded(): void } | null = null;

  constructor(private readonly capturer: NativeCapturer) {}

  async start(onEnded: () => void): Promise<MediaStreamTrack> {
    const connection = new RTCPeerConnection();
    const { track } = connection.addTransceiver('video', { direction: 'recvonly' }).receiver;
    this.relay = { connection, onEnded, negotiation: this.negotiateConnection(connection) };
    try {
      await this.relay.negotiation;
      return track;
    } catch (error) {
      this.stop();
      throw error;
    }
  }

  /** Candidates flow one way: the native side discovers this one as a peer-reflexive candidate. */
  async addCandidate(candidate: string): Promise<void> {
    const { relay } = this;
    await relay?.negotiation;
    await relay?.connection.addIceCandidate({ candidate, sdpMLineIndex: 0 });
  }

  handleCaptureEnded(): void {
    this.relay?.onEnded();
  }

  stop(): void {
    this.relay?.connection.close();
    this.relay = null;
    void this.capturer.stopScreenCapture();
  }

  private async negotiateConnection(connection: RTCPeerConnection): Promise<void> {
    await connection.setLocalDescription();
    const sdp = await this.capturer.startScreenCapture(connection.localDescription?.sdp ?? '');
    if (!sdp) throw new DOMException('The screen capture permission is denied', 'NotAllowedError');
    await connection.setRemoteDescription({ type: 'answer', sdp });
  }
}

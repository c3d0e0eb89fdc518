import type { Recording } from '@nearhand/shared/calls';
import type { FeedPlayer } from './feed-player';

const MAX_SIDE = 1280;
const FRAME_RATE = 15;
/** MP4 is preferred because iOS does not play WebM. */
const MIME_TYPES = ['video/mp4;codecs=avc1.42E01F,mp4a.40.2', 'video/webm;codecs=vp8,opus', 'video/mp4'];

/**
 * Records a canvas and an audio mix, because MediaRecorder stops when one of its tracks is replaced. A recording
 * therefore survives a camera flip, a reconnection and a participant joining.
 */
export class CallRecorder {
  private readonly canvas = document.createElement('canvas');
  private readonly audioContext = new AudioContext();
  private readonly audioMix = this.audioContext.createMediaStreamDestination();
  private readonly audioSources = new Map<MediaStreamTrack, MediaStreamAudioSourceNode>();
  private readonly recorder: MediaRecorder;
  private readonly output: Promise<Blob>;
  private readonly drawTimer: ReturnType<typeof setInterval>;
  private readonly startTimeMs = performance.now();

  constructor(private readonly getPlayer: () => FeedPlayer | undefined) {
    const { width, height } = getPlayer()?.frameSize ?? { width: 16, height: 9 };
    const scaleToEven = (side: number): number =>
      2 * Math.round((side * MAX_SIDE) / Math.max(width, height) / 2);
    this.canvas.width = scaleToEven(width);
    this.canvas.height = scaleToEven(height);
    this.drawFrame();

    // A mix with no input produces no samples, which would stall the recorder.
    const silence = new ConstantSourceNode(this.audioContext, { offset: 0 });
    silence.connect(this.audioMix);
    silence.start();

    const tracks = [...this.canvas.captureStream().getTracks(), ...this.audioMix.stream.getTracks()];
    const mimeType = MIME_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
    this.recorder = new MediaRecorder(new MediaStream(tracks), { mimeType, videoBitsPerSecond: 1_200_000 });
    this.output = new Promise((resolve) => (this.recorder.ondataavailable = ({ data }) => resolve(data)));
    this.recorder.start();
    this.drawTimer = setInterval(() => this.drawFrame(), 1000 / FRAME_RATE);
  }

  setAudioTracks(tracks: MediaStreamTrack[]): void {
    for (const [track, source] of this.audioSources) {
      if (tracks.includes(track)) continue;
      source.disconnect();
      this.audioSources.delete(track);
    }
    for (const track of tracks) {
      if (this.audioSources.has(track)) continue;
      const source = this.audioContext.createMediaStreamSource(new MediaStream([track]));
      source.connect(this.audioMix);
      this.audioSources.set(track, source);
    }
  }

  /** Resolves to null if no frame was encoded. */
  async stop(): Promise<Recording | null> {
    const durationSec = (performance.now() - this.startTimeMs) / 1000;
    clearInterval(this.drawTimer);
    this.recorder.stop();
    const blob = await this.output;
    this.recorder.stream.getTracks().forEach((track) => track.stop());
    await this.audioContext.close();
    if (blob.size === 0) return null;
    const mimeType = blob.type.includes('mp4') ? 'video/mp4' : 'video/webm';
    return { uri: URL.createObjectURL(blob.slice(0, blob.size, mimeType)), mimeType, durationSec };
  }

  private drawFrame(): void {
    const { canvas } = this;
    const context = canvas.getContext('2d', { alpha: false });
    const player = this.getPlayer();
    context?.fillRect(0, 0, canvas.width, canvas.height);
    const frameSize = player?.frameSize;
    if (!frameSize) return;
    const scale = Math.min(canvas.width / frameSize.width, canvas.height / frameSize.height);
    const width = frameSize.width * scale;
    const height = frameSize.height * scale;
    context?.drawImage(player.video, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  }
}

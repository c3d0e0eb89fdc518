import type { Size, Tile } from '@nearhand/shared/calls';

function attachTrack(element: HTMLMediaElement, track: MediaStreamTrack | null): void {
  const [currentTrack = null] = element.srcObject instanceof MediaStream ? element.srcObject.getTracks() : [];
  if (currentTrack !== track) element.srcObject = track && new MediaStream([track]);
}

/** Plays one participant. Audio has its own element, because a video element is silent until its first frame. */
export class FeedPlayer {
  readonly video = document.createElement('video');
  private readonly audio = new Audio();
  private stillSource: { canvas: HTMLCanvasElement; track: MediaStreamTrack | null } | null = null;

  constructor(userId: string, onResize: () => void) {
    Object.assign(this.video, {
      muted: true,
      autoplay: true,
      playsInline: true,
      disablePictureInPicture: true,
    });
    this.video.dataset.feed = userId;
    this.video.ariaHidden = 'true';
    this.video.style.cssText = 'position:absolute;object-fit:cover;opacity:0;width:1px;height:1px';
    this.video.onresize = this.video.onloadeddata = onResize;
    this.audio.autoplay = true;
  }

  get frameSize(): Size | null {
    const { videoWidth: width, videoHeight: height, readyState } = this.video;
    return readyState >= HTMLMediaElement.HAVE_CURRENT_DATA && width > 0 ? { width, height } : null;
  }

  get isShowingStill(): boolean {
    return this.stillSource !== null;
  }

  setAudioTrack(track: MediaStreamTrack | null): void {
    attachTrack(this.audio, track);
  }

  setVideoTrack(track: MediaStreamTrack | null): void {
    this.stillSource?.track?.stop();
    this.stillSource = null;
    attachTrack(this.video, track);
  }

  /** Plays `still` through the video element, so annotations and recordings treat it like any frame. */
  showStill(still: ImageBitmap): void {
    const canvas = this.stillSource?.canvas ?? document.createElement('canvas');
    canvas.width = still.width;
    canvas.height = still.height;
    const context = canvas.getContext('2d');
    this.stillSource ??= { canvas, track: canvas.captureStream().getTracks()[0] ?? null };
    attachTrack(this.video, this.stillSource.track);
    context?.drawImage(still, 0, 0);
  }

  setTile(tile: Tile | undefined, zIndex: number): void {
    // Android's web view draws a grey play icon on a video element that has no frame.
    this.video.style.opacity = tile && this.frameSize ? '1' : '0';
    if (!tile) return;
    Object.assign(this.video.style, {
      left: `${tile.x}px`,
      top: `${tile.y}px`,
      width: `${tile.width}px`,
      height: `${tile.height}px`,
      borderRadius: `${tile.radius}px`,
      transform: tile.mirrored ? 'scaleX(-1)' : 'none',
      zIndex: String(zIndex),
    });
  }

  /** Browsers pause media on an audio interruption and reject `play()` before a user gesture, so this is polled. */
  resumePlayback(): void {
    for (const element of [this.video, this.audio]) {
      if (element.srcObject && element.paused) element.play().catch(() => undefined);
    }
  }

  close(): void {
    this.video.onresize = this.video.onloadeddata = null;
    this.setVideoTrack(null);
    this.setAudioTrack(null);
    this.video.remove();
  }
}

import type { DeviceError, DeviceKind, DeviceStatus, Facing, MediaState, Zoom } from '@nearhand/shared/calls';
import pLimit from 'p-limit';
import {
  applyCameraSettings,
  canRequestZoom,
  getCameraCapabilities,
  type CaptureHardware,
} from './capture-hardware';

type HardwareStatus = Pick<
  DeviceStatus,
  'microphone' | 'video' | 'facing' | 'cameraCount' | 'torch' | 'zoom'
>;

function toDeviceError(error: unknown): DeviceError {
  const name = error instanceof Error ? error.name : '';
  if (name === 'NotAllowedError' || name === 'SecurityError') return 'denied';
  return name === 'NotReadableError' || name === 'AbortError' ? 'busy' : 'missing';
}

/** The local microphone, camera and screen tracks. A failure to open one sets `errors` and affects no other. */
export class LocalDevices {
  errors: MediaState['deviceErrors'] = { camera: null, microphone: null, screen: null };
  private readonly tracks: Record<DeviceKind, MediaStreamTrack | null> = { camera: null, microphone: null };
  /** Serialises the operations on each device, so rapid toggling cannot leak a second track. */
  private readonly queues = { camera: pLimit(1), microphone: pLimit(1), screen: pLimit(1) };
  private readonly enabled: Record<DeviceKind, boolean> = { camera: false, microphone: false };
  private screenTrack: MediaStreamTrack | null = null;
  private cameraIds: string[] = [];
  private selectedCameraId: string | undefined;
  private facing: Facing = 'user';
  private torch: boolean | null = null;
  private zoom: Zoom | null = null;
  private closed = false;

  constructor(
    private readonly hardware: CaptureHardware,
    private readonly onChange: () => void,
  ) {}

  get audioTrack(): MediaStreamTrack | null {
    return this.tracks.microphone;
  }

  get videoTrack(): MediaStreamTrack | null {
    return this.screenTrack ?? this.tracks.camera;
  }

  get status(): HardwareStatus {
    const cameraState = this.tracks.camera ? 'camera' : 'off';
    return {
      microphone: this.audioTrack?.enabled ?? false,
      video: this.screenTrack ? 'screen' : cameraState,
      facing: this.facing,
      cameraCount: this.errors.camera === 'denied' ? 0 : this.cameraIds.length,
      torch: this.torch,
      zoom: this.zoom,
    };
  }

  setMicrophone(enabled: boolean): Promise<void> {
    this.enabled.microphone = enabled;
    return this.queues.microphone(async () => {
      if (this.enabled.microphone && !this.audioTrack) {
        await this.openTrack('microphone', { audio: { echoCancellation: true, noiseSuppression: true } });
      }
      if (this.audioTrack) this.audioTrack.enabled = this.enabled.microphone;
      this.onChange();
    });
  }

  setCamera(enabled: boolean, facing: Facing = this.facing): Promise<void> {
    this.enabled.camera = enabled;
    this.facing = facing;
    return this.queues.camera(() => this.syncCamera());
  }

  flipCamera(): Promise<void> {
    return this.queues.camera(() => {
      const { facingMode, deviceId = '' } = this.tracks.camera?.getSettings() ?? {};
      // Desktop cameras report no `facingMode`, so they are cycled by device ID.
      const nextCameraId = this.cameraIds[(this.cameraIds.indexOf(deviceId) + 1) % this.cameraIds.length];
      this.selectedCameraId = deviceId && !facingMode ? nextCameraId : undefined;
      this.facing = this.facing === 'user' ? 'environment' : 'user';
      // Most phones cannot open two cameras at once.
      this.stopTrack('camera');
      return this.syncCamera();
    });
  }

  setTorch(enabled: boolean): Promise<void> {
    return this.queues.camera(async () => {
      if (!this.tracks.camera || this.torch === null) return;
      await this.hardware.torch.setEnabled(this.tracks.camera, enabled);
      this.torch = enabled;
      this.onChange();
    });
  }

  setZoom(requestedValue: number): Promise<void> {
    return this.queues.camera(async () => {
      const { zoom } = this;
      if (!this.tracks.camera || !zoom) return;
      const value = Math.min(zoom.max, Math.max(zoom.min, requestedValue));
      await applyCameraSettings(this.tracks.camera, { zoom: value });
      this.zoom = { ...zoom, value };
      this.onChange();
    });
  }

  setScreenShare(enabled: boolean): Promise<void> {
    return this.queues.screen(async () => {
      if (enabled && !this.screenTrack) await this.openScreenTrack();
      if (!enabled || this.closed) this.stopScreenTrack();
      await this.queues.camera(() => this.syncCamera());
    });
  }

  close(): void {
    this.closed = true;
    this.stopTrack('camera');
    this.stopTrack('microphone');
    this.stopScreenTrack();
  }

  /** Stops the camera track whenever it is not sent, so the hardware indicator light goes off. */
  private async syncCamera(): Promise<void> {
    if (!this.enabled.camera || this.screenTrack) this.stopTrack('camera');
    else if (!this.tracks.camera) await this.openCamera();
    this.onChange();
  }

  private async openCamera(): Promise<void> {
    const selector = this.selectedCameraId
      ? { deviceId: { exact: this.selectedCameraId } }
      : { facingMode: this.facing };
    const video = { ...this.hardware.cameraSize, ...selector, zoom: await canRequestZoom() };
    const camera = await this.openTrack('camera', { video });
    if (!camera) {
      this.selectedCameraId = undefined;
      return;
    }
    const { zoom } = getCameraCapabilities(camera);
    const value = camera.getSettings().zoom ?? zoom?.min ?? 1;
    this.zoom = zoom && zoom.max > zoom.min ? { min: zoom.min, max: zoom.max, value } : null;
    this.torch = this.hardware.torch.isSupported(camera) ? false : null;
    // Start sending before the slower device enumeration.
    this.onChange();
    const devices = await navigator.mediaDevices.enumerateDevices();
    this.cameraIds = devices.filter(({ kind }) => kind === 'videoinput').map(({ deviceId }) => deviceId);
  }

  private async openTrack(
    kind: DeviceKind,
    constraints: MediaStreamConstraints,
  ): Promise<MediaStreamTrack | null> {
    if (this.closed) return null;
    try {
      if ((await this.hardware.requestPermission?.(kind)) === false) {
        throw new DOMException(`The ${kind} permission is denied`, 'NotAllowedError');
      }
      const [track = null] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
      this.tracks[kind] = track;
      this.errors = { ...this.errors, [kind]: null };
      if (track) track.onended = () => this.reopenTrack(kind);
    } catch (error) {
      this.errors = { ...this.errors, [kind]: toDeviceError(error) };
    }
    // `close` may have run while the permission prompt was open.
    if (this.closed) this.stopTrack(kind);
    return this.tracks[kind];
  }

  private async openScreenTrack(): Promise<void> {
    try {
      this.screenTrack = (await this.hardware.screen?.start(() => void this.setScreenShare(false))) ?? null;
      if (this.screenTrack) this.screenTrack.contentHint = 'detail';
      this.errors = { ...this.errors, screen: null };
    } catch (error) {
      this.errors = { ...this.errors, screen: toDeviceError(error) };
    }
  }

  /** Handles an unplugged device or a revoked permission: opens the new default device, or sets `errors`. */
  private reopenTrack(kind: DeviceKind): void {
    this.stopTrack(kind);
    if (kind === 'camera') void this.setCamera(this.enabled.camera);
    else void this.setMicrophone(this.enabled.microphone);
  }

  private stopTrack(kind: DeviceKind): void {
    this.tracks[kind]?.stop();
    this.tracks[kind] = null;
    if (kind === 'camera') this.torch = this.zoom = null;
  }

  private stopScreenTrack(): void {
    if (this.screenTrack) this.hardware.screen?.stop(this.screenTrack);
    this.screenTrack = null;
  }
}

import { AppError } from '@nearhand/shared/core';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { startBarcodeDecoder } from '../../services/assets/barcode-decoder.web';
import { OCR_PHOTO_OPTIONS } from '../../services/offline/image-sizes';
import { encodeBase64Jpeg } from '../../services/offline/render-image.web';
import type { ScannerViewProps } from './scanner.types';

const CAMERA_CONSTRAINTS: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: 1280, height: 720 },
};
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function encodeFrame(video: HTMLVideoElement | null): string {
  if (!video?.videoWidth) throw new AppError('unavailable', 'assets.scan.cameraFailed');
  return encodeBase64Jpeg(video, { width: video.videoWidth, height: video.videoHeight }, OCR_PHOTO_OPTIONS);
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Does not use expo-camera, whose web scanner loads its decoder from a CDN. */
export function ScannerView({
  onCode,
  onError,
  onReady,
  torchEnabled = false,
  ref,
}: ScannerViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const hasTorch = Boolean(track?.getCapabilities && 'torch' in track.getCapabilities());
  const handleCode = useEffectEvent((text: string) => onCode?.(text));
  const handleError = useEffectEvent(() => onError());
  useImperativeHandle(ref, () => ({ takePhoto: async () => encodeFrame(video.current) }));

  useEffect(() => {
    const element = video.current;
    if (!element) return;
    let mounted = true;
    const stopDecoder = startBarcodeDecoder(element, handleCode, handleError);
    const streamRequest = (async () => navigator.mediaDevices.getUserMedia(CAMERA_CONSTRAINTS))();
    streamRequest.then(
      (stream) => {
        if (!mounted) return;
        const [videoTrack] = stream.getVideoTracks();
        videoTrack?.addEventListener('ended', () => handleError());
        element.srcObject = stream;
        setTrack(videoTrack);
      },
      () => mounted && handleError(),
    );
    return () => {
      mounted = false;
      stopDecoder();
      streamRequest.then(stopStream, () => undefined);
    };
  }, []);

  useEffect(() => {
    if (!hasTorch) return;
    track
      ?.applyConstraints({ advanced: [{ torch: torchEnabled } as MediaTrackConstraintSet] })
      .catch(console.warn);
  }, [track, hasTorch, torchEnabled]);

  return (
    <video
      ref={video}
      data-testid="scanner-view"
      aria-hidden
      autoPlay
      muted
      playsInline
      style={VIDEO_STYLE}
      onPlaying={() => onReady?.({ hasTorch })}
    />
  );
}

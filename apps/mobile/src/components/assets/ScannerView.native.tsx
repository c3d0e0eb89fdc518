import { AppError } from '@nearhand/shared/core';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { deleteTemporaryFile } from '../../services/offline/local-files';
import { OCR_PHOTO_MAX_SIDE, OCR_PHOTO_QUALITY, type ScannerViewProps } from './scanner.types';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix', 'code128'] };

async function encodePhoto(uri: string): Promise<string> {
  // Rendering applies the EXIF orientation, so the dimensions are known only afterwards.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, OCR_PHOTO_MAX_SIDE / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  try {
    const saved = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: OCR_PHOTO_QUALITY,
      base64: true,
    });
    deleteTemporaryFile(saved);
    return saved.base64 ?? '';
  } finally {
    original.release();
    resized.release();
  }
}

export function ScannerView({
  onCode,
  onError,
  onReady,
  torchEnabled = false,
  ref,
}: ScannerViewProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      const photo = await camera.current?.takePictureAsync({ shutterSound: false });
      if (!photo) throw new AppError('unavailable', 'assets.scan.cameraFailed');
      return encodePhoto(photo.uri).finally(() => deleteTemporaryFile(photo));
    },
  }));
  return (
    <CameraView
      ref={camera}
      testID="scanner-view"
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torchEnabled}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // Always set: removing the handler reconfigures the camera session, which interrupts a pending photo.
      onBarcodeScanned={({ data }) => onCode?.(data)}
      // expo-camera does not report torch support. It ignores `enableTorch` on a camera without one.
      onCameraReady={() => onReady?.({ hasTorch: true })}
      onMountError={onError}
    />
  );
}

import { AppError } from '@nearhand/shared/core';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OCR_PHOTO_OPTIONS } from '../../services/offline/image-sizes';
import { deleteTemporaryFile } from '../../services/offline/local-files';
import { encodeBase64Jpeg, renderImage } from '../../services/offline/render-image.native';
import type { ScannerViewProps } from './scanner.types';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix', 'code128'] };

async function encodePhoto(uri: string): Promise<string> {
  const upright = await renderImage(uri);
  return encodeBase64Jpeg(upright, OCR_PHOTO_OPTIONS).finally(() => upright.release());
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

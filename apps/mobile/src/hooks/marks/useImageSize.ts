import type { Size } from '@nearhand/shared/marks';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';

interface ImageSizeResult {
  size: Size | null;
  hasFailed: boolean;
}

const PENDING: ImageSizeResult = { size: null, hasFailed: false };

export function useImageSize(uri: string | null): ImageSizeResult {
  const [result, setResult] = useState(PENDING);
  useEffect(() => {
    if (!uri) return;
    let isCurrent = true;
    Image.getSize(
      uri,
      (width, height) => isCurrent && setResult({ size: { width, height }, hasFailed: false }),
      () => isCurrent && setResult({ size: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
      setResult(PENDING);
    };
  }, [uri]);
  return result;
}

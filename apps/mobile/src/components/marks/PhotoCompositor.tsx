import { AppError } from '@nearhand/shared/core';
import type { CompositeCommand, CompositeReport, Shape } from '@nearhand/shared/marks';
import { toByteArray } from 'base64-js';
import { useRef, type ReactNode } from 'react';
import { PHOTO_COMPOSITOR_PAGE } from '../../services/marks/embedded-assets';
import { readImageAsDataUri } from '../../services/marks/page-files';
import { EmbeddedPage } from '../common/EmbeddedPage';
import type { EmbeddedPageHandle } from '../common/EmbeddedPage.types';

interface PhotoCompositorProps {
  uri: string;
  shapes: Shape[];
  onComplete: (jpegBytes: Uint8Array) => void;
  onError: (error: AppError) => void;
}

/**
 * Draws `shapes` onto the photo once, when mounted. It uses a web canvas because react-native-svg's `toDataURL`
 * does not wait for an image to load.
 */
export function PhotoCompositor({ uri, shapes, onComplete, onError }: PhotoCompositorProps): ReactNode {
  const compositor = useRef<EmbeddedPageHandle<CompositeCommand>>(null);
  const reportFailure = (): void => onError(new AppError('unavailable', 'marks.errors.photoFailed'));

  function handleReport(report: CompositeReport): void {
    if (report.type === 'ready') {
      readImageAsDataUri(uri).then(
        (photoUri) => compositor.current?.postMessage({ photoUri, shapes }),
        reportFailure,
      );
    } else if (report.type === 'composited') {
      onComplete(toByteArray(report.jpegBase64));
    } else {
      reportFailure();
    }
  }

  return (
    <EmbeddedPage
      ref={compositor}
      page={PHOTO_COMPOSITOR_PAGE}
      title="JPEG"
      onMessage={handleReport}
      onError={reportFailure}
    />
  );
}

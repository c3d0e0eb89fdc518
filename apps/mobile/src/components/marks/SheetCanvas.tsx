import {
  BOARD_BACKGROUND_COLOR,
  type BoardFile,
  type PdfErrorReason,
  type RenderedPdfPage,
  type Size,
} from '@nearhand/shared/marks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useImageSize } from '../../hooks/marks/useImageSize';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { makeStyles } from '../../theme';
import { DrawingCanvas, type DrawingCanvasProps } from './DrawingCanvas';
import { PageControls } from './PageControls';
import { PdfRenderer } from './PdfRenderer';
import { CanvasPlaceholder } from './CanvasPlaceholder';

/** Square, which uses a portrait phone and a wide screen equally well. */
const BLANK_SHEET_SIZE: Size = { width: 1000, height: 1000 };
const PDF_MAX_SIDE = { preview: 1024, normal: 2048, zoomed: 4000 };
const HIGH_RESOLUTION_MIN_ZOOM = 2;

interface SheetCanvasProps extends Pick<DrawingCanvasProps, 'input' | 'renderLayers'> {
  /** Null for the blank sheet. */
  file: { kind: BoardFile['kind']; storageKey: string } | null;
  page: number;
  /** Omit for a static preview without controls. */
  onPageChange?: (page: number) => void;
}

/** A canvas on a blank sheet, a stored image or one page of a stored PDF. It fills its parent. */
export function SheetCanvas(props: SheetCanvasProps): ReactNode {
  const styles = useStyles();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <View style={[styles.container, props.onPageChange && styles.interactive]}>
      <SheetContent
        key={`${props.file?.storageKey}/${retryCount}`}
        {...props}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </View>
  );
}

function SheetContent({
  file,
  page,
  onPageChange,
  input,
  renderLayers,
  onRetry,
}: SheetCanvasProps & { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const mediaUrl = useMediaUrl(file?.storageKey ?? null);
  const uri = mediaUrl.data ?? null;
  const photo = useImageSize(file?.kind === 'image' ? uri : null);
  const [pdfPage, setPdfPage] = useState<RenderedPdfPage | null>(null);
  const [pageCount, setPageCount] = useState(1);
  const [pdfError, setPdfError] = useState<PdfErrorReason | null>(null);
  const [zoom, setZoom] = useState(1);

  function getErrorText(): string | null {
    if (pdfError) return t(`marks.errors.${pdfError}`);
    if (photo.hasFailed) return t('marks.errors.unreadable');
    if (!file || uri) return null;
    return mediaUrl.status === 'offline' ? t('common.states.offlineMessage') : (mediaUrl.error ?? null);
  }

  function retryLoad(): void {
    mediaUrl.retry();
    onRetry();
  }

  const errorText = getErrorText();
  if (errorText) return <CanvasPlaceholder error={errorText} onRetry={onPageChange && retryLoad} />;

  const isLoaded = !file || photo.size !== null || pdfPage?.page === page;
  const interactiveResolution = zoom >= HIGH_RESOLUTION_MIN_ZOOM ? 'zoomed' : 'normal';
  const maxSide = PDF_MAX_SIDE[onPageChange ? interactiveResolution : 'preview'];
  return (
    <>
      {file?.kind === 'pdf' && uri && (
        <PdfRenderer
          key={uri}
          uri={uri}
          page={page}
          maxSide={maxSide}
          onOpen={setPageCount}
          onRender={setPdfPage}
          onError={setPdfError}
        />
      )}
      <DrawingCanvas
        imageSize={pdfPage ?? photo.size ?? BLANK_SHEET_SIZE}
        imageUri={photo.size && uri ? uri : pdfPage?.uri}
        backgroundColor={BOARD_BACKGROUND_COLOR}
        input={isLoaded ? input : undefined}
        zoomable={onPageChange !== undefined}
        onZoomChange={setZoom}
        renderLayers={isLoaded ? renderLayers : () => <CanvasPlaceholder />}
        extraControls={
          onPageChange &&
          pageCount > 1 && (
            <PageControls
              page={Math.min(page, pageCount)}
              pageCount={pageCount}
              onPageChange={onPageChange}
            />
          )
        }
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flex: 1 },
  interactive: { backgroundColor: colors.stage.background },
}));

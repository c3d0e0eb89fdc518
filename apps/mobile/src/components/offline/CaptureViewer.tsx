import type { Capture, CaptureContext } from '@nearhand/shared/offline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutboxActions, useOutboxEntry } from '../../hooks/offline/useOutbox';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { CaptureThumbnail } from './CaptureThumbnail';
import { MarkUpButton } from './MarkUpButton';
import { MediaContent } from './MediaContent';
import { ViewerModal } from './ViewerModal';

interface CaptureViewerProps {
  captures: Capture[];
  /** The element of `captures` to display. */
  capture: Capture;
  /** The context of a marked-up copy. Without it a photo cannot be marked up. */
  markUpContext?: CaptureContext;
  /** Called with null to close the viewer. */
  onSelect: (captureId: string | null) => void;
}

export function CaptureViewer({ captures, capture, markUpContext, onSelect }: CaptureViewerProps): ReactNode {
  const { t } = useTranslation();
  const iconColor = useTheme().colors.stage.text;
  const { formatDateTime } = useFormatters();
  const exportCapture = useAction(useOutboxActions().exportCapture);
  const { entry } = useOutboxEntry('capture', capture.id);

  const index = captures.indexOf(capture);
  const previous = captures[index - 1];
  const next = captures[index + 1];
  const isFileAvailable = capture.uploadState === 'done' || entry !== undefined;
  const title = capture.label ?? t(`offline.capture.${capture.type}`);
  const position =
    capture.lat !== null && capture.lng !== null && `${capture.lat.toFixed(5)}, ${capture.lng.toFixed(5)}`;

  return (
    <ViewerModal
      title={title}
      subtitle={[capture.takerName, formatDateTime(capture.takenAt), position].filter(Boolean).join(' · ')}
      onClose={() => onSelect(null)}
      actions={
        isFileAvailable && (
          <>
            {markUpContext && capture.type === 'photo' && (
              <MarkUpButton photo={capture} context={markUpContext} />
            )}
            <IconButton
              icon="download"
              color={iconColor}
              label={t('offline.viewer.save')}
              disabled={exportCapture.busy}
              onPress={() => exportCapture.run(capture)}
            />
          </>
        )
      }
    >
      {isFileAvailable ? (
        <MediaContent key={capture.id} storageKey={capture.storageKey} label={title} />
      ) : (
        <View style={styles.placeholder}>
          <CaptureThumbnail capture={capture} style={styles.thumbnail} />
          <AppText center tone="onFill">
            {t('offline.capture.stillOnDevice', { name: capture.takerName })}
          </AppText>
        </View>
      )}
      {captures.length > 1 && (
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-left"
            color={iconColor}
            label={t('offline.viewer.previous')}
            disabled={!previous}
            onPress={() => previous && onSelect(previous.id)}
          />
          <AppText tone="onFill">
            {t('offline.viewer.position', { current: index + 1, total: captures.length })}
          </AppText>
          <IconButton
            icon="chevron-right"
            color={iconColor}
            label={t('offline.viewer.next')}
            disabled={!next}
            onPress={() => next && onSelect(next.id)}
          />
        </Row>
      )}
    </ViewerModal>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  thumbnail: { width: 200, height: 150 },
  pager: { justifyContent: 'center', padding: spacing.sm },
});

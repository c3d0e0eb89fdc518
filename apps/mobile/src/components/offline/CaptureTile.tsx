import type { Capture } from '@nearhand/shared/offline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOutboxActions, useOutboxEntry } from '../../hooks/offline/useOutbox';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { makeStyles, spacing } from '../../theme';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { CaptureThumbnail } from './CaptureThumbnail';
import { getEntryDisplay, getUploadStateDisplay } from './delivery-display';

/** A thumbnail with its upload state. Pressing it retries a failed upload, and otherwise calls `onOpen`. */
export function CaptureTile({ capture, onOpen }: { capture: Capture; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { entry, progress } = useOutboxEntry('capture', capture.id);
  const retry = useAction(useOutboxActions().retry);
  const display = entry ? getEntryDisplay(entry, progress, t) : getUploadStateDisplay(capture.uploadState, t);
  return (
    <Touchable
      testID={`capture-${capture.uploadState}`}
      aria-label={[t(`offline.capture.${capture.type}`), formatDateTime(capture.takenAt), display.label].join(
        ', ',
      )}
      onPress={entry?.status === 'failed' ? () => retry.run(entry.id) : onOpen}
      style={styles.tile}
    >
      <CaptureThumbnail capture={capture} style={StyleSheet.absoluteFill} />
      <Badge label={display.label} tone={display.tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  tile: {
    minWidth: 102,
    minHeight: 72 + 30 * textScale,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
}));

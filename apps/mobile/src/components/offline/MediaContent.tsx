import { getFileType } from '@nearhand/shared/offline';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useConnection } from '../../hooks/offline/useConnection';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { VideoPlayback } from './VideoPlayback';
import { ZoomableImage } from './ZoomableImage';

interface MediaContentProps {
  storageKey: string;
  label: string;
  /** Makes a photo a button. Without it the photo is zoomable. */
  onPressPhoto?: () => void;
}

/** Fills a dark parent with a stored photo or video, or with its loading, offline or error state. */
export function MediaContent({ storageKey, label, onPressPhoto }: MediaContentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { online } = useConnection();
  const { data: uri, error, retry } = useMediaUrl(storageKey);
  // A failure applies to one URL and connection state, so a change of either loads the file again.
  const [failure, setFailure] = useState<{ uri?: string; online: boolean } | null>(null);
  const hasFailed = failure !== null && failure.uri === uri && failure.online === online;
  // Memoized, because react-native-web reloads an image whenever its `onError` changes.
  const handleError = useCallback(() => setFailure({ uri, online }), [online, uri]);

  if (uri && !hasFailed) {
    if (getFileType(storageKey)?.kind === 'video')
      return <VideoPlayback uri={uri} label={label} onError={handleError} />;
    if (!onPressPhoto) return <ZoomableImage uri={uri} label={label} onError={handleError} />;
    return (
      <Touchable aria-label={t('offline.viewer.open', { label })} onPress={onPressPhoto} style={styles.fill}>
        <Image
          testID="stored-photo"
          source={{ uri }}
          resizeMode="contain"
          onError={handleError}
          style={styles.fill}
        />
      </Touchable>
    );
  }

  function handleRetry(): void {
    setFailure(null);
    retry();
  }

  const errorText = hasFailed ? t('offline.viewer.loadFailed') : error;
  return (
    <View style={styles.status}>
      {!online && (
        <AppText center tone="onFill">
          {t('offline.viewer.notCached')}
        </AppText>
      )}
      {online && errorText === undefined && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.stage.text} />
      )}
      {online && errorText !== undefined && (
        <>
          <AppText center tone="onFill">
            {errorText}
          </AppText>
          <Button variant="tonal" icon="refresh" label={t('common.retry')} onPress={handleRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { makeStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ModelFrame } from './ModelFrame';

const DEFAULT_HEIGHT = 280;

interface ModelViewerProps {
  storageKey: string;
  /** `fill` takes the free height of the parent. */
  height?: number | 'fill';
}

function ModelStage({ storageKey, height = DEFAULT_HEIGHT }: ModelViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const mediaUrl = useMediaUrl(storageKey);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState<'download' | 'render' | null>(null);

  function retryLoad(): void {
    mediaUrl.retry();
    setIsLoaded(false);
    setFailure(null);
  }

  if (failure) {
    const retryButton = <Button variant="text" label={t('common.retry')} onPress={retryLoad} />;
    return (
      <Notice
        testID="model-error"
        tone="error"
        icon="cube-off-outline"
        text={t(`assets.model.${failure}Failed`)}
        action={retryButton}
      />
    );
  }
  return (
    <AsyncContent live={mediaUrl} skeletonCards={1}>
      {(url) => (
        <View
          testID={isLoaded ? 'model-loaded' : 'model-loading'}
          style={[styles.stage, height === 'fill' ? styles.fill : { height }]}
        >
          <View style={styles.fill}>
            <ModelFrame
              url={url}
              label={t('assets.model.title')}
              onLoad={() => setIsLoaded(true)}
              onError={setFailure}
            />
            {!isLoaded && (
              <ActivityIndicator
                aria-hidden
                size="large"
                color={colors.accent}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
          <AppText variant="detail" tone="secondary" center style={styles.hint}>
            {t(isLoaded ? 'assets.model.hint' : 'common.loading')}
          </AppText>
        </View>
      )}
    </AsyncContent>
  );
}

/** Shows a stored GLB model with orbit and zoom. */
export function ModelViewer(props: ModelViewerProps): ReactNode {
  return <ModelStage key={props.storageKey} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.neutral.tint },
  fill: { flex: 1 },
  hint: { padding: spacing.sm },
}));

import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { MODEL_VIEWER_PAGE, transferModel } from '../../services/assets/model-viewer';
import type { ViewerCommand, ViewerReport } from '../../services/assets/model-viewer.types';
import { makeStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { EmbeddedPage } from '../common/EmbeddedPage';
import type { EmbeddedPageHandle } from '../common/EmbeddedPage.types';
import { Notice } from '../common/Notice';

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
  const page = useRef<EmbeddedPageHandle<ViewerCommand>>(null);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'downloadFailed' | 'renderFailed'>('loading');
  const label = t('assets.model.title');
  const sendCommand = (command: ViewerCommand): void => page.current?.postMessage(command);

  function handleReport(report: ViewerReport, url: string): void {
    if (report !== 'ready') return setStatus(report === 'loaded' ? 'loaded' : 'renderFailed');
    sendCommand({ type: 'setAppearance', backgroundColor: colors.neutral.tint, label });
    transferModel(url, sendCommand).catch(() => setStatus('downloadFailed'));
  }

  function retryLoad(): void {
    mediaUrl.retry();
    setStatus('loading');
  }

  if (status === 'downloadFailed' || status === 'renderFailed') {
    const retryButton = <Button variant="text" label={t('common.retry')} onPress={retryLoad} />;
    return (
      <Notice
        testID="model-error"
        tone="error"
        icon="cube-off-outline"
        text={t(`assets.model.${status}`)}
        action={retryButton}
      />
    );
  }
  return (
    <AsyncContent inline live={mediaUrl} skeletonCards={1}>
      {(url) => (
        <View testID={`model-${status}`} style={[styles.stage, height === 'fill' ? styles.fill : { height }]}>
          <EmbeddedPage<ViewerCommand, ViewerReport>
            ref={page}
            page={MODEL_VIEWER_PAGE}
            title={label}
            style={styles.fill}
            onMessage={(report) => handleReport(report, url)}
            onError={() => setStatus('renderFailed')}
          />
          <AppText variant="detail" tone="secondary" center style={styles.hint}>
            {t('assets.model.hint')}
          </AppText>
          {status === 'loading' && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.accent}
              style={styles.spinner}
            />
          )}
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
  spinner: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.neutral.tint },
}));

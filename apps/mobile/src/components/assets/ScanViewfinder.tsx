import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import type { ScannerHandle, ScannerViewProps } from './scanner.types';
import { ScannerView } from './ScannerView';

const HEIGHT_FRACTION = 0.52;

interface ScanViewfinderProps extends Pick<ScannerViewProps, 'onCode'> {
  busy: boolean;
  onReadText: (takePhoto: ScannerHandle['takePhoto']) => unknown;
}

/** The live camera with its torch and OCR buttons. */
export function ScanViewfinder({ busy, onCode, onReadText }: ScanViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const scanner = useRef<ScannerHandle>(null);
  const [camera, setCamera] = useState<{ status: 'starting' | 'ready' | 'failed'; hasTorch?: boolean }>({
    status: 'starting',
  });
  const [torchEnabled, setTorchEnabled] = useState(false);

  if (camera.status === 'failed') {
    const retryButton = (
      <Button variant="text" label={t('common.retry')} onPress={() => setCamera({ status: 'starting' })} />
    );
    return (
      <Notice
        tone="warning"
        icon="camera-off-outline"
        text={t('assets.scan.cameraFailed')}
        action={retryButton}
      />
    );
  }
  return (
    <>
      <View style={[styles.stage, { height }]}>
        <ScannerView
          ref={scanner}
          torchEnabled={torchEnabled}
          onCode={onCode}
          onReady={({ hasTorch }) => setCamera({ status: 'ready', hasTorch })}
          onError={() => setCamera({ status: 'failed' })}
        />
        <View style={styles.reticle} />
        <AppText variant="label" tone="onFill" center aria-live="polite" style={styles.hint}>
          {t(busy ? 'assets.scan.searching' : 'assets.scan.hint')}
        </AppText>
        {camera.hasTorch && (
          <IconButton
            icon={torchEnabled ? 'flashlight-off' : 'flashlight'}
            color={colors.stage.text}
            label={t(torchEnabled ? 'assets.scan.torchOff' : 'assets.scan.torchOn')}
            onPress={() => setTorchEnabled(!torchEnabled)}
            style={styles.torch}
          />
        )}
      </View>
      <Button
        large
        testID="read-text"
        variant="tonal"
        icon="text-recognition"
        label={t('assets.scan.readText')}
        busy={busy}
        disabled={camera.status !== 'ready'}
        onPress={() => scanner.current && onReadText(scanner.current.takePhoto)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors: { stage } }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: stage.background,
  },
  reticle: {
    height: '56%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: stage.text,
    boxShadow: `0 0 0 2px ${stage.scrim}`,
  },
  hint: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    end: 0,
    padding: spacing.sm,
    backgroundColor: stage.scrim,
  },
  torch: { position: 'absolute', top: spacing.sm, end: spacing.sm, backgroundColor: stage.scrim },
}));

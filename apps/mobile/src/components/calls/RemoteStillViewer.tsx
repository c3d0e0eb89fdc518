import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { makeStyles, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

/** Covers the stage with a photo from another participant's camera: its preview first, then the full image. */
export function RemoteStillViewer(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { remoteStill, dismissRemoteStill } = useCallMedia();
  if (!remoteStill) return null;
  const statusText = t(`calls.still.${remoteStill.status}`);

  return (
    <View testID={`remote-still-${remoteStill.status}`} style={[StyleSheet.absoluteFill, styles.viewer]}>
      <Row style={styles.header}>
        {remoteStill.status === 'saved' ? (
          <Icon name="check-circle" color={colors.stage.success} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.stage.text} />
        )}
        <AppText tone="onFill" aria-live="polite" style={styles.status}>
          {statusText}
        </AppText>
        <Button
          variant="tonal"
          testID="remote-still-close"
          label={t('calls.still.close')}
          onPress={dismissRemoteStill}
        />
      </Row>
      {remoteStill.status !== 'requested' && (
        <Image
          aria-label={statusText}
          source={{ uri: remoteStill.image.uri }}
          resizeMode="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { backgroundColor: colors.backdrop },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.stage.bar },
  status: { flex: 1 },
  image: { flex: 1, backgroundColor: colors.stage.background },
}));

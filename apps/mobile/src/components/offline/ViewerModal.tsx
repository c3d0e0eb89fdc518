import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing, useTheme } from '../../theme';
import { AppStatusBar } from '../common/AppStatusBar';
import { AppText } from '../common/AppText';
import { DirectionalView } from '../common/DirectionalView';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { ToastHost } from '../common/ToastHost';

/** react-native-web removes `role` from a modal under another one, which leaves its `aria-modal` invalid. */
const PERSISTENT_ROLE_PROPS = Platform.select<object>({ web: { accessibilityRole: 'dialog' } });

interface ViewerModalProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onClose: () => void;
}

/** A full-screen modal with a black background in every theme. */
export function ViewerModal({ title, subtitle, actions, onClose, children }: ViewerModalProps): ReactNode {
  const { t } = useTranslation();
  const { colors, reducedMotion } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      {...PERSISTENT_ROLE_PROPS}
      onRequestClose={onClose}
    >
      <DirectionalView testID="media-viewer" style={[styles.page, safeAreaPadding]}>
        <AppStatusBar style="light" />
        <Row gap="xs" style={styles.header}>
          <IconButton
            testID="close-viewer"
            icon="close"
            color={colors.stage.text}
            label={t('common.close')}
            onPress={onClose}
          />
          <View style={styles.titles}>
            <AppText variant="title" tone="onFill" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="detail" style={styles.subtitle} numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </Row>
        {children}
        <ToastHost />
      </DirectionalView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.stage.background },
  header: { padding: spacing.sm },
  titles: { flex: 1 },
  subtitle: { color: colors.stage.textSecondary },
}));

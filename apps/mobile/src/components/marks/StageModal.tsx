import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing, useTheme } from '../../theme';
import { AppStatusBar } from '../common/AppStatusBar';
import { AppText } from '../common/AppText';
import { DirectionalView } from '../common/DirectionalView';
import { Row } from '../common/Row';
import { ToastHost } from '../common/ToastHost';
import { StageButton } from './StageButton';

interface StageModalProps extends PropsWithChildren {
  title: string;
  /** Also called by Android's back button. */
  onClose: () => void;
  action?: ReactNode;
}

/** A dark full-screen modal for a canvas, which cannot share gestures with a scrolling screen. */
export function StageModal({ title, onClose, action, children }: StageModalProps): ReactNode {
  const { t } = useTranslation();
  const { reducedMotion } = useTheme();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionalView
        style={[styles.modal, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        <AppStatusBar style="light" />
        <Row style={[styles.header, { paddingTop: top + spacing.xs }]}>
          <StageButton testID="close-canvas" icon="close" label={t('common.close')} onPress={onClose} />
          <AppText variant="section" tone="onFill" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {action}
        </Row>
        {children}
        <ToastHost />
      </DirectionalView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  modal: { backgroundColor: colors.stage.background },
  header: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs, backgroundColor: colors.stage.bar },
  title: { flex: 1 },
}));

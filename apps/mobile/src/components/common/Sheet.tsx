import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { makeStyles, MAX_HEADER_TEXT_SCALE, radius, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DirectionalView } from './DirectionalView';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ToastHost } from './ToastHost';

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons fixed below the scrolling content. */
  footer?: ReactNode;
  /** When true, closing asks the user to confirm discarding their input. */
  dirty?: boolean;
  /** When false, `children` handle their own scrolling. */
  scroll?: boolean;
  /** In the wide layout, renders a centered dialog instead of a side panel. */
  dialog?: boolean;
  testID?: string;
}

/** A bottom sheet on phones, and a side panel in the wide layout. */
export function Sheet({ visible, ...sheet }: SheetProps): ReactNode {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  title,
  onClose,
  footer,
  dirty,
  scroll = true,
  dialog,
  testID,
  children,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const { reducedMotion } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWideLayout();
  const [confirmingDiscard, setConfirmingDiscard] = useState(false);
  const requestClose = (): void => (dirty ? setConfirmingDiscard(true) : onClose());
  const layoutStyle = !wide ? styles.bottomSheet : dialog ? styles.dialog : styles.panel;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={requestClose}
    >
      <DirectionalView>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
          <View testID={testID} style={[styles.sheet, layoutStyle, { paddingBottom: insets.bottom }]}>
            {!wide && <View style={styles.handle} />}
            <Row style={styles.header}>
              <AppText variant="section" maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
            </Row>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.flexContent]}>{children}</View>
            )}
            {confirmingDiscard && dirty ? (
              <Row wrap style={styles.footer}>
                <AppText bold role="alert" style={styles.question}>
                  {t('common.discardQuestion')}
                </AppText>
                <Button
                  grow
                  variant="tonal"
                  label={t('common.keepEditing')}
                  onPress={() => setConfirmingDiscard(false)}
                />
                <Button grow tone="error" label={t('common.discard')} onPress={onClose} />
              </Row>
            ) : (
              footer && (
                <Row wrap style={styles.footer}>
                  {footer}
                </Row>
              )
            )}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </DirectionalView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  sheet: { backgroundColor: colors.surface, boxShadow: `0 0 0 1px ${colors.divider}` },
  bottomSheet: {
    marginTop: 'auto',
    maxHeight: '94%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  panel: { flex: 1, alignSelf: 'flex-end', width: 460 },
  dialog: { margin: 'auto', width: 460, maxHeight: '80%', borderRadius: radius.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: { paddingStart: spacing.lg, paddingEnd: spacing.xs, paddingVertical: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  flexContent: { flexGrow: 1, flexShrink: 1 },
  question: { width: '100%' },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useGoBack } from '../../navigation/useGoBack';
import { makeStyles, spacing, touchTarget } from '../../theme';
import { ConnectionBanner } from '../offline/ConnectionBanner';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** In place of the title's line. It must keep clear of the status bar itself. */
  header?: ReactNode;
  /** The main buttons, in a bar at the foot. */
  footer?: ReactNode;
  /** One of the five tabs, which has nothing to go back to. */
  tab?: boolean;
  /** False when the content brings its own list or panes. It then fills the screen, with no padding. */
  scroll?: boolean;
  /** How far the content spreads on a wide screen. */
  maxWidth?: number;
  testID?: string;
}

export function Screen({
  title,
  subtitle,
  actions,
  header,
  footer,
  tab,
  scroll = true,
  maxWidth = 1440,
  testID,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWideLayout();
  const goBack = useGoBack();
  const column = [styles.column, { maxWidth }];

  const titleLine = (
    <View style={!wide && [styles.bar, { paddingTop: insets.top }]}>
      <Row
        gap={wide ? 'sm' : 'xs'}
        style={[column, wide ? styles.wideTitle : styles.phoneTitle, !tab && styles.besideBack]}
      >
        {!tab && (
          <IconButton
            testID="go-back"
            icon="arrow-left"
            tone="primary"
            label={t('common.goBack')}
            onPress={goBack}
          />
        )}
        <View style={styles.fill}>
          <AppText variant={wide || tab ? 'screen' : 'section'} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" tone="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </Row>
    </View>
  );

  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {wide && <ConnectionBanner />}
      {header ?? titleLine}
      {!wide && <ConnectionBanner />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            wide && styles.wideContent,
            !footer && !tab && { paddingBottom: spacing.lg + insets.bottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, !tab && { paddingBottom: insets.bottom }]}>
          <Row wrap style={[column, styles.buttons, wide && styles.wideButtons]}>
            {footer}
          </Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.surface },
  phoneTitle: { minHeight: touchTarget.large, paddingStart: spacing.lg, paddingEnd: spacing.sm },
  wideTitle: { minHeight: 76, paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  besideBack: { paddingStart: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg },
  wideContent: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xs },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  buttons: { padding: spacing.lg },
  wideButtons: { justifyContent: 'flex-end', paddingHorizontal: spacing.xxl },
}));

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useGoBack } from '../../navigation/useGoBack';
import { makeStyles, MAX_HEADER_TEXT_SCALE, spacing, touchTarget } from '../../theme';
import { ConnectionBanner } from '../offline/ConnectionBanner';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useContentPadding } from './useContentPadding';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Trailing controls of the title bar. */
  actions?: ReactNode;
  /** Replaces the title bar. It must apply the top safe-area inset itself. */
  header?: ReactNode;
  /** Primary buttons, in a fixed bottom bar. */
  footer?: ReactNode;
  /** Marks a tab's root screen, which has no back button. */
  tab?: boolean;
  /** When false, `children` fill the screen without padding and handle their own scrolling. */
  scroll?: boolean;
  /** Maximum content width in the wide layout. */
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
  const contentPadding = useContentPadding();
  const goBack = useGoBack();
  const column = [styles.column, { maxWidth }];

  const titleBar = (
    <View style={!wide && [styles.bar, { paddingTop: insets.top }]}>
      <Row
        gap={wide ? 'sm' : 'xs'}
        style={[column, wide ? styles.wideTitle : styles.phoneTitle, !tab && styles.withBackButton]}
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
        <View style={styles.titles}>
          <AppText
            variant={wide || tab ? 'screen' : 'section'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="detail"
              tone="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            >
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
      {header ?? titleBar}
      {!wide && <ConnectionBanner />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            contentPadding,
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
  titles: { flex: 1, paddingVertical: spacing.xs },
  column: { width: '100%', alignSelf: 'center' },
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.surface },
  phoneTitle: { minHeight: touchTarget.large, paddingStart: spacing.lg, paddingEnd: spacing.sm },
  wideTitle: { minHeight: 76, paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  withBackButton: { paddingStart: spacing.sm },
  content: { gap: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  buttons: { padding: spacing.lg },
  wideButtons: { justifyContent: 'flex-end', paddingHorizontal: spacing.xxl },
}));

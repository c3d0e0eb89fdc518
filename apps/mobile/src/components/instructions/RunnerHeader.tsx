import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../navigation/useGoBack';
import { makeStyles, MAX_HEADER_TEXT_SCALE, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { LightStatusBar } from '../common/LightStatusBar';
import { Row } from '../common/Row';

export const RUNNER_MAX_WIDTH = 720;

export function RunnerHeader({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <LightStatusBar />
      <Row style={styles.content}>
        <IconButton
          testID="close-runner"
          icon="close"
          color={useTheme().colors.onFill}
          label={t('common.close')}
          onPress={useGoBack()}
        />
        <View style={styles.titles}>
          <AppText
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            variant="title"
            tone="onFill"
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            testID="run-version"
            variant="detail"
            tone="onFill"
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        </View>
        {children}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.primary.fill },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: RUNNER_MAX_WIDTH,
    minHeight: 66,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1 },
}));

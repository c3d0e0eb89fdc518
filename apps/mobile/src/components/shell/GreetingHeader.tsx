import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../../hooks/offline/useConnection';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { makeStyles, MAX_HEADER_TEXT_SCALE, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { LightStatusBar } from '../common/LightStatusBar';
import { SyncButton } from '../offline/SyncButton';
import { AlertsButton } from '../reach/AlertsButton';

/** The header of the Assets tab in the phone layout. */
export function GreetingHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { onFill } = useTheme().colors;
  const styles = useStyles();
  const { online } = useConnection();
  const hour = dayjs(useNow(60_000)).hour();
  return (
    <View
      style={[styles.header, online && styles.rounded, { paddingTop: useSafeAreaInsets().top + spacing.xl }]}
    >
      <LightStatusBar />
      <View style={styles.textColumn}>
        <AppText maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE} tone="onFill">
          {t(`common.greeting.${hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}`)}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          variant="screen"
          tone="onFill"
          numberOfLines={1}
        >
          {useMember().name}
        </AppText>
      </View>
      <SyncButton color={onFill} />
      <AlertsButton color={onFill} />
      <IconButton
        testID="open-settings"
        icon="account-circle-outline"
        color={onFill}
        label={t('accounts.settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.lg,
    backgroundColor: colors.primary.fill,
  },
  // Omitted while offline, where the connection banner adjoins the header.
  rounded: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  textColumn: { flex: 1 },
}));

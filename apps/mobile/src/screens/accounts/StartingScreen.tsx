import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/accounts/Logo';
import { AppText } from '../../components/common/AppText';
import { spacing } from '../../theme';

const SLOW_START_TIMEOUT_MS = 10_000;

/** Shown at launch, and after sign-in until the user document has loaded. */
export function StartingScreen(): ReactNode {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.page}>
      <Logo />
      <AppText role="status" tone="secondary" center>
        {t(slow ? 'common.states.waitingForServer' : 'common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});

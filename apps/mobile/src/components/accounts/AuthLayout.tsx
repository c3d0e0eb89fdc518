import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePreferences } from '../../hooks/usePreferences';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LanguageChips } from './LanguageChips';
import { Logo } from './Logo';

/** The centered card layout of the sign-in and enrollment screens. */
export function AuthLayout({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactNode {
  const [preferences, updatePreferences] = usePreferences();
  return (
    <SafeAreaView role="main" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <Card style={styles.card}>
            <View style={styles.header}>
              <Logo />
              <AppText variant="step" role="heading" center>
                {title}
              </AppText>
              <AppText tone="secondary" center>
                {subtitle}
              </AppText>
            </View>
            {children}
          </Card>
          <LanguageChips
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  card: { width: '100%', maxWidth: 420, gap: spacing.md, padding: spacing.xxl },
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});

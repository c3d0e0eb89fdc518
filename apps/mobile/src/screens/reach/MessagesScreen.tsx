import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { MessagesLayout } from '../../components/reach/MessagesLayout';
import { spacing } from '../../theme';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagesLayout testID="messages-screen">
      <AppText center tone="secondary" style={styles.hint}>
        {t('reach.messages.noSelection')}
      </AppText>
    </MessagesLayout>
  );
}

const styles = StyleSheet.create({ hint: { margin: 'auto', padding: spacing.lg } });

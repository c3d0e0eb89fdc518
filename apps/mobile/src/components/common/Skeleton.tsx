import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, spacing } from '../../theme';
import { Card } from './Card';

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      testID="skeleton"
      style={styles.cards}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cards: { gap: spacing.md },
  line: { width: '80%', height: 14, borderRadius: spacing.xs, backgroundColor: colors.neutral.tint },
  title: { width: '50%', height: 18 },
}));

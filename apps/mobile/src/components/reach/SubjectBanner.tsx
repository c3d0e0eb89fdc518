import { describeSubject, type CallSubject } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { AppText } from '../common/AppText';

/** Renders nothing for an empty subject. */
export function SubjectBanner({ label, subject }: { label: string; subject: CallSubject }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const subjectText = describeSubject(subject, t);
  if (!subjectText) return null;
  return (
    <View testID="call-subject" style={styles.banner}>
      <AppText variant="detail" tone="secondary">
        {label}
      </AppText>
      <AppText bold>{subjectText}</AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary.tint,
  },
}));

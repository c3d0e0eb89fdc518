import { describeRun, joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenRuns } from '../../hooks/instructions/useOpenRuns';
import { makeStyles, radius, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MAX_CARD_COUNT = 3;

/** One card for each of the user's latest open runs. Renders nothing if there are none. */
export function ContinueRunCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return useOpenRuns()
    .slice(0, MAX_CARD_COUNT)
    .map((run) => (
      <Touchable
        key={run.id}
        testID="continue-run"
        onPress={() => navigation.navigate('Runner', { runId: run.id })}
        style={styles.card}
      >
        <View style={styles.labels}>
          <AppText variant="caption" tone="onFill" style={styles.progress}>
            {joinLabels(
              t('instructions.continue'),
              t('instructions.stepOf', { step: run.currentStepOrder, total: run.stepCount }),
            )}
          </AppText>
          <AppText bold size={18} tone="onFill" numberOfLines={2}>
            {describeRun(run)}
          </AppText>
        </View>
        <Icon name="play-circle" size={40} tone="onFill" />
      </Touchable>
    ));
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryDeep,
  },
  labels: { flex: 1 },
  progress: { textTransform: 'uppercase' },
}));

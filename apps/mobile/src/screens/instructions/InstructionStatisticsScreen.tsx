import {
  computeStepStatistics,
  formatElapsedTime,
  formatStepLabel,
  type StepStatistics,
} from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PartialDataNotice } from '../../components/common/PartialDataNotice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Select } from '../../components/common/Select';
import { useContentPadding } from '../../components/common/useContentPadding';
import { usePublishedSteps } from '../../hooks/instructions/usePublishedSteps';
import { useRunList } from '../../hooks/instructions/useRunList';
import { useParams } from '../../navigation/useParams';
import { makeStyles, spacing, useTheme, type Tone } from '../../theme';

function ChartBar({ fraction, tone, label }: { fraction: number; tone: Tone; label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wrap>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: colors[tone].text }]} />
      </View>
      <AppText variant="label" tone={tone} style={styles.barLabel}>
        {label}
      </AppText>
    </Row>
  );
}

interface StepChartProps {
  statistics: StepStatistics[];
  runCount: number;
  onIncludeOlder?: () => void;
}

function StepChart({ statistics, runCount, onIncludeOlder }: StepChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxMedianMs = Math.max(1, ...statistics.map(({ medianMs }) => medianMs));
  if (runCount === 0)
    return (
      <EmptyState
        icon="chart-bar"
        title={t('instructions.runs.emptyTitle')}
        message={t('instructions.statistics.empty')}
      />
    );

  return (
    <Card style={styles.card}>
      <AppText tone="secondary">{t('instructions.statistics.basis', { count: runCount })}</AppText>
      <FlatList
        tabIndex={0}
        data={statistics}
        keyExtractor={({ step }) => step.id}
        renderItem={({ item }) => (
          <View testID="step-statistics" style={styles.step}>
            <AppText bold>{formatStepLabel(t, item.step)}</AppText>
            {item.runCount === 0 ? (
              <ChartBar fraction={0} tone="neutral" label={t('instructions.statistics.notReached')} />
            ) : (
              <ChartBar
                fraction={item.medianMs / maxMedianMs}
                tone="primary"
                label={formatElapsedTime(t, item.medianMs)}
              />
            )}
            {item.outOfRangeCount > 0 && (
              <ChartBar
                fraction={item.outOfRangeCount / item.runCount}
                tone="warning"
                label={t('instructions.statistics.outOfRange', {
                  part: item.outOfRangeCount,
                  total: item.runCount,
                })}
              />
            )}
          </View>
        )}
      />
      {onIncludeOlder && (
        <Button variant="text" label={t('instructions.statistics.includeOlder')} onPress={onIncludeOlder} />
      )}
    </Card>
  );
}

export function InstructionStatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const { instructionId, version: latestVersion } = useParams<'InstructionStatistics'>();
  const [version, setVersion] = useState(latestVersion);
  const liveSteps = usePublishedSteps({ instructionId, version });
  const liveRuns = useRunList({ instructionId, version });
  const versions = Array.from({ length: latestVersion }, (_, index) => latestVersion - index);

  return (
    <Screen
      testID="instruction-statistics"
      scroll={false}
      maxWidth={820}
      title={t('instructions.statistics.title')}
      subtitle={liveRuns.data?.[0]?.instructionTitle}
    >
      <View style={[styles.content, contentPadding]}>
        {liveRuns.data && <PartialDataNotice />}
        {latestVersion > 1 && (
          <Select
            hideLabel
            label={t('instructions.record.version')}
            options={versions.map((value) => ({
              value,
              label: t('instructions.version', { version: value }),
            }))}
            value={version}
            onChange={setVersion}
          />
        )}
        <AsyncContent live={liveSteps}>
          {(steps) => (
            <AsyncContent live={liveRuns}>
              {(runs) => (
                <StepChart
                  statistics={computeStepStatistics(steps, runs)}
                  runCount={runs.length}
                  onIncludeOlder={liveRuns.loadMore}
                />
              )}
            </AsyncContent>
          )}
        </AsyncContent>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  content: { flex: 1, gap: spacing.md },
  card: { flexShrink: 1 },
  step: { gap: spacing.xs, paddingVertical: spacing.sm },
  track: { flexGrow: 1, flexBasis: 100, borderRadius: spacing.xs, backgroundColor: colors.neutral.tint },
  bar: { height: 16, borderRadius: spacing.xs },
  barLabel: { width: 132 * textScale },
}));

import { joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunList } from '../../hooks/instructions/useRunList';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RUN_STATE_APPEARANCE } from './RunBadges';

const RECENT_RUN_COUNT = 3;

/** The latest runs that match `filter`, with a link to the full list. Renders nothing if there are none. */
export function RecentRuns({ filter }: { filter: { assetId?: string; instructionId?: string } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const runs = useRunList(filter, RECENT_RUN_COUNT).data ?? [];
  if (runs.length === 0) return null;

  return (
    <Card testID="recent-runs" title={t('instructions.runs.recent')}>
      {runs.slice(0, RECENT_RUN_COUNT).map((run) => (
        <ListRow
          key={run.id}
          {...(run.outOfRange ? { icon: 'alert', tone: 'warning' } : RUN_STATE_APPEARANCE[run.state])}
          title={filter.assetId ? run.instructionTitle : (run.assetTag ?? t('instructions.detail.noAsset'))}
          detail={joinLabels(
            t(`instructions.runState.${run.state}`),
            run.outOfRange && t('instructions.record.outOfRange'),
            run.technicianName,
            formatRelativeTime(run.startedAt),
          )}
          onPress={() => navigation.navigate('RunSummary', { runId: run.id })}
        />
      ))}
      <Button
        variant="text"
        label={t('instructions.runs.seeAll')}
        onPress={() => navigation.navigate('Runs', filter)}
      />
    </Card>
  );
}

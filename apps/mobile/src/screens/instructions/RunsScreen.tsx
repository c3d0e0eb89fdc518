import { describeRun, joinLabels, RUN_STATES, type Run, type RunFilter } from '@nearhand/shared/instructions';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PartialDataNotice } from '../../components/common/PartialDataNotice';
import { RecordList } from '../../components/common/RecordList';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import type { Column } from '../../components/common/Table';
import { RunBadges } from '../../components/instructions/RunBadges';
import { RunFilterChips } from '../../components/instructions/RunFilterChips';
import { useRunList } from '../../hooks/instructions/useRunList';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useParams } from '../../navigation/useParams';
import { exportRuns } from '../../services/instructions/export-runs';

export function RunsScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  // React Navigation reserves the `state` parameter, so the URL calls it `runState`.
  const { assetId, instructionId, technicianId, outOfRange, runState } = useParams<'Runs'>();
  const filter: RunFilter = {
    assetId,
    instructionId,
    technicianId,
    outOfRange,
    state: RUN_STATES.find((state) => state === runState),
  };
  const list = useRunList(filter);
  const exportCsv = useAction(() => exportRuns(member, filter));
  const isFiltered = Object.values(filter).some((value) => value !== undefined);

  function setFilter({ state, ...fields }: RunFilter): void {
    navigation.dispatch(CommonActions.setParams({ ...fields, runState: state }));
  }

  const columns: Column<Run>[] = [
    { title: t('instructions.record.instruction'), flex: 3, renderCell: (run) => run.instructionTitle },
    { title: t('instructions.record.version'), renderCell: (run) => String(run.version) },
    {
      title: t('instructions.record.asset'),
      flex: 3,
      renderCell: (run) => joinLabels(run.assetTag, run.assetName),
    },
    { title: t('instructions.record.technician'), flex: 2, renderCell: (run) => run.technicianName },
    { title: t('instructions.record.started'), flex: 2, renderCell: (run) => formatDateTime(run.startedAt) },
    { title: t('instructions.record.state'), flex: 3, renderCell: (run) => <RunBadges run={run} /> },
  ];

  return (
    <Screen
      testID="runs-screen"
      scroll={false}
      title={t('instructions.runs.title')}
      actions={
        <Button
          testID="export-runs"
          variant="text"
          icon="download"
          label={t('instructions.runs.export')}
          disabled={!list.data?.length}
          busy={exportCsv.busy}
          onPress={exportCsv.run}
        />
      }
    >
      <RecordList
        list={list}
        columns={columns}
        getItemTestID={() => 'run-item'}
        onPress={({ id }) => navigation.navigate('RunSummary', { runId: id })}
        header={
          <>
            <RunFilterChips filter={filter} onChange={setFilter} />
            {list.data && <PartialDataNotice />}
          </>
        }
        empty={
          <EmptyState
            icon="history"
            title={t(isFiltered ? 'common.noMatches' : 'instructions.runs.emptyTitle')}
            message={t(isFiltered ? 'instructions.runs.noMatches' : 'instructions.runs.emptyMessage')}
          />
        }
        renderCard={(run) => (
          <>
            <View>
              <AppText variant="title">{describeRun(run)}</AppText>
              <AppText variant="detail" tone="secondary">
                {joinLabels(
                  formatDateTime(run.startedAt),
                  t('instructions.version', { version: run.version }),
                  run.technicianName,
                )}
              </AppText>
            </View>
            <Row wrap>
              <RunBadges run={run} />
            </Row>
          </>
        )}
      />
    </Screen>
  );
}

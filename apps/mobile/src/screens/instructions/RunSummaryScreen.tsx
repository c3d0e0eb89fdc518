import {
  formatStepLabel,
  getUnrecordedCaptures,
  getVisits,
  type RunRecord,
} from '@nearhand/shared/instructions';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { useContentPadding } from '../../components/common/useContentPadding';
import { AnswerDetails } from '../../components/instructions/AnswerDetails';
import { RunOverview } from '../../components/instructions/RunOverview';
import { BoardPreview } from '../../components/marks/BoardPreview';
import { CaptureStrip } from '../../components/offline/CaptureStrip';
import { useRunRecord } from '../../hooks/instructions/useRunRecord';
import { useCaptures } from '../../hooks/offline/useCaptures';
import { useAction } from '../../hooks/useAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMember } from '../../hooks/useMember';
import { usePreferences } from '../../hooks/usePreferences';
import { useGoBack } from '../../navigation/useGoBack';
import { useParams } from '../../navigation/useParams';
import { saveRunReport } from '../../services/instructions/save-run-report';
import { spacing } from '../../theme';

/** Whiteboard drawings, and captures that belong to no confirmed answer. */
function RunAttachments({ run, steps }: RunRecord): ReactNode {
  const { t } = useTranslation();
  const captures = getUnrecordedCaptures(run, useCaptures({ runId: run.id }).data ?? []);
  return (
    <View style={styles.cards}>
      {captures.length > 0 && (
        <Card title={t('instructions.summary.otherCaptures')}>
          <CaptureStrip filter={{ runId: run.id, captureIds: captures.map(({ id }) => id) }} />
        </Card>
      )}
      {steps
        .filter((step) => run.boards[step.id]?.length)
        .map((step) => (
          <Card key={step.id} title={t('instructions.field.board')}>
            <AppText variant="label" tone="secondary">
              {formatStepLabel(t, step)}
            </AppText>
            <BoardPreview value={[...step.board, ...(run.boards[step.id] ?? [])]} />
          </Card>
        ))}
    </View>
  );
}

function AnswerList({ run, steps }: RunRecord): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  return (
    <FlatList
      tabIndex={0}
      data={getVisits(run, steps)}
      contentContainerStyle={[styles.cards, contentPadding]}
      ListHeaderComponent={<RunOverview run={run} />}
      ListEmptyComponent={
        <AppText center tone="secondary">
          {t('instructions.summary.noAnswers')}
        </AppText>
      }
      ListFooterComponent={<RunAttachments run={run} steps={steps} />}
      renderItem={({ item: visit }) => (
        <Card>
          <AnswerDetails visit={visit} />
          {visit.answer.captureIds.length > 0 && (
            <CaptureStrip filter={{ runId: run.id, captureIds: visit.answer.captureIds }} />
          )}
        </Card>
      )}
    />
  );
}

export function RunSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { runId } = useParams<'RunSummary'>();
  const member = useMember();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const goBack = useGoBack();
  const record = useRunRecord(runId);
  const run = record.data?.run;
  const canResume = run?.state === 'in_progress' && run.technicianId === member.id;

  const [{ language }] = usePreferences();
  const saveReport = useAction(saveRunReport);

  const footer = run && (
    <>
      <Button
        grow={!isWide}
        testID="download-report"
        variant="tonal"
        icon="file-pdf-box"
        label={t('instructions.report.download')}
        busy={saveReport.busy}
        onPress={() => saveReport.run(run, language)}
      />
      {canResume ? (
        <Button
          grow={!isWide}
          icon="play"
          label={t('instructions.continue')}
          onPress={() => navigation.dispatch(StackActions.replace('Runner', { runId }))}
        />
      ) : (
        <Button grow={!isWide} testID="close-summary" label={t('common.done')} onPress={goBack} />
      )}
    </>
  );
  return (
    <Screen
      testID="run-summary"
      title={t('instructions.summary.title')}
      scroll={!run}
      maxWidth={820}
      footer={footer}
    >
      <AsyncContent live={record}>{(data) => <AnswerList {...data} />}</AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });

import type { Translate } from '@nearhand/shared/i18n';
import {
  describeRun,
  formatAnswer,
  formatStepLabel,
  getVisits,
  joinLabels,
  type RunRecord,
} from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadsetBanner } from '../../components/hands-free/HeadsetBanner';
import { HeadsetContent } from '../../components/hands-free/HeadsetContent';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { BackCommand, HomeCommand } from '../../components/hands-free/NavigationCommands';
import { PagedText } from '../../components/hands-free/PagedText';
import { useNarration } from '../../hooks/hands-free/useNarration';
import { useRunRecord } from '../../hooks/instructions/useRunRecord';
import { useUnsentCount } from '../../hooks/offline/useUnsentCount';
import { useParams } from '../../navigation/useParams';

function formatAnswers(t: Translate, { run, steps }: RunRecord): string {
  return getVisits(run, steps)
    .filter(({ answer }) => !answer.superseded)
    .map(({ step, answer }) =>
      joinLabels(
        formatStepLabel(t, step),
        formatAnswer(t, step.input, answer),
        answer.outOfRange && t('instructions.record.outOfRange'),
        answer.note,
      ),
    )
    .join('\n');
}

function RunResult(record: RunRecord): ReactNode {
  const { t } = useTranslation();
  const hasUnsentWork = useUnsentCount() > 0;
  const stateText = t(`instructions.runState.${record.run.state}`);
  useNarration(stateText);
  return (
    <>
      <PagedText title={stateText} body={formatAnswers(t, record)} />
      {hasUnsentWork && (
        <HeadsetBanner icon="cloud-upload-outline" tone="primary" text={t('handsFree.summary.unsent')} />
      )}
    </>
  );
}

export function HeadsetRunSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const record = useRunRecord(useParams<'RunSummary'>().runId);
  const commands = (
    <>
      <BackCommand />
      <HomeCommand />
    </>
  );
  return (
    <HeadsetScreen
      testID="headset-run-summary"
      title={record.data ? describeRun(record.data.run) : t('instructions.summary.title')}
      commands={commands}
    >
      <HeadsetContent live={record}>{(data) => <RunResult {...data} />}</HeadsetContent>
    </HeadsetScreen>
  );
}

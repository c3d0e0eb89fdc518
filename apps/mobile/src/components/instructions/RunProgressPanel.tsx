import {
  formatQuantity,
  formatRange,
  getCurrentStep,
  getVisits,
  joinLabels,
  normalizeTypedDigits,
  type RunRecord,
} from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunRecord } from '../../hooks/instructions/useRunRecord';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { AnswerDetails } from './AnswerDetails';
import { RunBadges } from './RunBadges';

const RECENT_ANSWER_COUNT = 5;

function RunProgress({ run, steps }: RunRecord): ReactNode {
  const { t } = useTranslation();
  const step = getCurrentStep(run, steps);
  const range = formatRange(t, step.input);
  const progressLabel = t('instructions.stepOf', { step: step.order, total: run.stepCount });
  const recentVisits = getVisits(run, steps)
    .filter(({ answer }) => !answer.superseded)
    .slice(-RECENT_ANSWER_COUNT)
    .reverse();
  const stepDetails = [
    step.title,
    step.body,
    range && t('instructions.runner.expected', { range }),
    run.entry.text &&
      t('instructions.summary.unconfirmed', {
        value: formatQuantity(normalizeTypedDigits(run.entry.text), step.input.unit),
      }),
  ];

  return (
    <Card testID="run-progress-panel">
      <AppText variant="title">
        {joinLabels(run.instructionTitle, t('instructions.version', { version: run.version }))}
      </AppText>
      <Row wrap>
        <RunBadges run={run} />
      </Row>
      {run.state === 'in_progress' && (
        <>
          <ProgressBar value={step.order / run.stepCount} label={progressLabel} />
          <Notice title={progressLabel} text={stepDetails.filter(Boolean).join('\n')} />
        </>
      )}
      {recentVisits.map((visit, index) => (
        <AnswerDetails key={index} visit={visit} />
      ))}
    </Card>
  );
}

/** A live, read-only view of a run for the expert in a call. */
export function RunProgressPanel({ runId }: { runId: string }): ReactNode {
  return (
    <AsyncContent inline live={useRunRecord(runId)} skeletonCards={1}>
      {(record) => <RunProgress {...record} />}
    </AsyncContent>
  );
}

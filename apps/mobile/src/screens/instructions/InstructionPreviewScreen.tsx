import {
  getActiveAnswers,
  getVisits,
  startRun,
  type InstructionContent,
  type Run,
} from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { RunnerLayout } from '../../components/instructions/RunnerLayout';
import { StepCard } from '../../components/instructions/StepCard';
import { BoardPreview } from '../../components/marks/BoardPreview';
import { useRunControls } from '../../hooks/instructions/useRunControls';
import { useVersionContent } from '../../hooks/instructions/useVersionContent';
import { useMember } from '../../hooks/useMember';
import { useGoBack } from '../../navigation/useGoBack';
import { useParams } from '../../navigation/useParams';
import { getServerTime } from '../../services/clock';
import { generateId } from '../../services/ids';
import { useTheme } from '../../theme';

/** Satisfies photo steps, because a preview stores no captures. */
const PREVIEW_CAPTURE_IDS = ['preview'];

/** Runs a version with the real run engine on a run that exists only in memory. */
function RunPreview({ details, steps }: InstructionContent): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const member = useMember();
  const goBack = useGoBack();
  const { instructionId, version } = useParams<'InstructionPreview'>();

  function createPreviewRun(): Run {
    const instruction = { id: instructionId, orgId: member.orgId, title: details.title, version };
    return startRun({
      id: generateId(),
      instruction,
      steps,
      asset: null,
      technician: member,
      now: getServerTime(),
    });
  }
  const [run, setRun] = useState(createPreviewRun);
  const controls = useRunControls({ run, steps }, PREVIEW_CAPTURE_IDS, async (changedRun) =>
    setRun(changedRun),
  );
  const restartPreview = (): void => setRun(createPreviewRun());

  if (!controls || run.state !== 'in_progress') {
    const path = getVisits({ ...run, answers: getActiveAnswers(run) }, steps).map(({ step }) => step.order);
    return (
      <Screen title={t('instructions.preview.title')}>
        <EmptyState
          testID="preview-finished"
          icon="flag-checkered"
          tone="success"
          title={t('instructions.preview.finished')}
          message={t('instructions.preview.path', { path: path.join(', ') })}
        >
          <Button label={t('common.done')} onPress={goBack} />
          <Button
            variant="text"
            icon="restart"
            label={t('instructions.preview.restart')}
            onPress={restartPreview}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <RunnerLayout
      controls={controls}
      subtitle={t('instructions.preview.subtitle')}
      headerAction={
        <IconButton
          icon="restart"
          color={colors.onFill}
          label={t('instructions.preview.restart')}
          onPress={restartPreview}
        />
      }
    >
      <StepCard controls={controls}>
        <BoardPreview value={controls.step.board} />
        {controls.step.input.kind === 'photo' && (
          <Notice icon="camera-outline" text={t('instructions.preview.photo')} />
        )}
      </StepCard>
    </RunnerLayout>
  );
}

export function InstructionPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const content = useVersionContent(useParams<'InstructionPreview'>());
  if (content.data?.steps.length) return <RunPreview {...content.data} />;
  return (
    <Screen title={t('instructions.preview.title')}>
      <AsyncContent live={content}>
        {() => <Notice tone="warning" text={t('instructions.finding.noSteps')} />}
      </AsyncContent>
    </Screen>
  );
}

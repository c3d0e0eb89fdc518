import { getVisitKey, joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { AbortRunSheet } from '../../components/instructions/AbortRunSheet';
import { RunnerLayout } from '../../components/instructions/RunnerLayout';
import { StepCard } from '../../components/instructions/StepCard';
import { BoardEditor } from '../../components/marks/BoardEditor';
import { CaptureStrip } from '../../components/offline/CaptureStrip';
import { useRunner, type Runner } from '../../hooks/instructions/useRunner';
import { useParams } from '../../navigation/useParams';
import { showError } from '../../services/toast';

function ActiveRun({ runner }: { runner: Runner }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAborting, setIsAborting] = useState(false);
  const { run, step } = runner;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function openContacts(): void {
    navigation.navigate('Contacts', { runId: run.id, ...(run.assetId !== null && { assetId: run.assetId }) });
  }

  const isPhotoStep = step.input.kind === 'photo';
  const hasAuthorBoard = step.board.length > 0;
  const captureStrip = (
    <CaptureStrip
      filter={{ runId: run.id, captureIds: runner.captures.map(({ id }) => id) }}
      context={runner.captureContext}
    />
  );
  const board = (
    <BoardEditor
      baseItems={step.board}
      value={run.boards[step.id] ?? []}
      onChange={(items) => runner.saveBoard(items).catch(showError)}
    />
  );

  return (
    <RunnerLayout
      controls={runner}
      subtitle={joinLabels(run.assetTag, t('instructions.version', { version: run.version }))}
      headerAction={
        <IconButton
          tonal
          testID="runner-call-expert"
          icon="video-account"
          label={t('instructions.runner.callExpert')}
          onPress={openContacts}
        />
      }
    >
      <StepCard controls={runner}>
        {hasAuthorBoard && board}
        {isPhotoStep && captureStrip}
      </StepCard>
      {!isPhotoStep && captureStrip}
      {!hasAuthorBoard && board}
      <Button
        large
        testID="abort-run"
        variant="text"
        tone="error"
        icon="cancel"
        label={t('instructions.runner.abort')}
        onPress={() => setIsAborting(true)}
      />
      {isAborting && <AbortRunSheet onAbort={runner.abortRun} onClose={() => setIsAborting(false)} />}
    </RunnerLayout>
  );
}

/** Each save is echoed by the outbox and by the server as a new object with the same content. */
function hasSameContent(previous: Runner, next: Runner): boolean {
  return (
    previous.run.revision === next.run.revision &&
    getVisitKey(previous.run) === getVisitKey(next.run) &&
    shallowEqual(previous.captures, next.captures)
  );
}

const MemoizedActiveRun = memo(ActiveRun, (previous, next) => hasSameContent(previous.runner, next.runner));

export function RunnerScreen(): ReactNode {
  const { t } = useTranslation();
  const runner = useRunner(useParams<'Runner'>().runId);
  if (runner.data) return <MemoizedActiveRun runner={runner.data} />;
  return (
    <Screen title={t('instructions.runner.title')}>
      <AsyncContent live={runner}>{() => null}</AsyncContent>
    </Screen>
  );
}

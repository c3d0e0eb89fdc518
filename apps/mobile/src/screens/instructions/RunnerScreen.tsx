import { joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useTheme } from '../../theme';

function ActiveRun({ runner }: { runner: Runner }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [isAborting, setIsAborting] = useState(false);
  const { run, step } = runner;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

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
          testID="abort-run"
          icon="cancel"
          color={colors.onFill}
          label={t('instructions.runner.abort')}
          onPress={() => setIsAborting(true)}
        />
      }
    >
      <StepCard controls={runner}>
        {hasAuthorBoard && board}
        {isPhotoStep && captureStrip}
      </StepCard>
      {!isPhotoStep && captureStrip}
      <Button
        large
        testID="runner-call-expert"
        variant="tonal"
        icon="video-account"
        label={t('instructions.runner.callExpert')}
        onPress={() =>
          navigation.navigate('Contacts', {
            runId: run.id,
            ...(run.assetId !== null && { assetId: run.assetId }),
          })
        }
      />
      {!hasAuthorBoard && board}
      {isAborting && <AbortRunSheet onAbort={runner.abortRun} onClose={() => setIsAborting(false)} />}
    </RunnerLayout>
  );
}

export function RunnerScreen(): ReactNode {
  const { t } = useTranslation();
  const runner = useRunner(useParams<'Runner'>().runId);
  if (runner.data) return <ActiveRun runner={runner.data} />;
  return (
    <Screen title={t('instructions.runner.title')}>
      <AsyncContent live={runner}>{() => null}</AsyncContent>
    </Screen>
  );
}

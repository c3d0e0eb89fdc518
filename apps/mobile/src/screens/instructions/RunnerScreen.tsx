import { getVisitKey, joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { useButtonGridStyles } from '../../components/common/button-grid';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { AbortRunSheet } from '../../components/instructions/AbortRunSheet';
import { RunnerLayout } from '../../components/instructions/RunnerLayout';
import { StepCard } from '../../components/instructions/StepCard';
import { BoardEditor } from '../../components/marks/BoardEditor';
import { CaptureStrip } from '../../components/offline/CaptureStrip';
import { useRunner, type Runner } from '../../hooks/instructions/useRunner';
import { useParams } from '../../navigation/useParams';
import { showError } from '../../services/toast';
import { spacing, useTheme } from '../../theme';

function ActiveRun({ runner }: { runner: Runner }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const grid = useButtonGridStyles();
  const [isAborting, setIsAborting] = useState(false);
  const { run, step } = runner;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function openContacts(): void {
    navigation.navigate('Contacts', { runId: run.id, ...(run.assetId !== null && { assetId: run.assetId }) });
  }

  // The header repeats the labelled button, which a long step or the keyboard can push out of view.
  const callExpertProps = {
    icon: 'video-account',
    label: t('instructions.runner.callExpert'),
    onPress: openContacts,
  } as const;
  const isPhotoStep = step.input.kind === 'photo';
  const hasAuthorBoard = step.board.length > 0;
  const ownBoardItems = run.boards[step.id] ?? [];
  const captureStrip = (
    <CaptureStrip
      filter={{ runId: run.id, captureIds: runner.captures.map(({ id }) => id) }}
      context={runner.captureContext}
    />
  );
  const board = (
    <BoardEditor
      large
      baseItems={step.board}
      value={ownBoardItems}
      onChange={(items) => runner.saveBoard(items).catch(showError)}
    />
  );

  const tools = (
    <View style={styles.tools}>
      {!isPhotoStep && captureStrip}
      <Row wrap>
        {!hasAuthorBoard && (
          <View style={ownBoardItems.length > 0 ? grid.fullWidthCell : grid.cell}>{board}</View>
        )}
        <Button large grow variant="tonal" {...callExpertProps} style={grid.cell} />
      </Row>
      <Button
        large
        testID="abort-run"
        variant="text"
        tone="error"
        icon="cancel"
        label={t('instructions.runner.abort')}
        onPress={() => setIsAborting(true)}
      />
    </View>
  );

  return (
    <RunnerLayout
      controls={runner}
      subtitle={joinLabels(run.assetTag, t('instructions.version', { version: run.version }))}
      headerAction={<IconButton testID="runner-call-expert" color={colors.onFill} {...callExpertProps} />}
      tools={tools}
    >
      <StepCard controls={runner}>
        {hasAuthorBoard && board}
        {isPhotoStep && captureStrip}
      </StepCard>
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

const styles = StyleSheet.create({ tools: { gap: spacing.sm } });

import { isEditor } from '@nearhand/shared/core';
import {
  describeScope,
  describeVersion,
  joinLabels,
  setArchived,
  startDraft,
  type Instruction,
} from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OverflowMenu } from '../../components/common/OverflowMenu';
import { RecordList } from '../../components/common/RecordList';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { TabSwitcher } from '../../components/common/TabSwitcher';
import { InstructionBadges } from '../../components/instructions/InstructionBadges';
import { RecentRuns } from '../../components/instructions/RecentRuns';
import { StartOnAssetButton } from '../../components/instructions/StartOnAssetButton';
import { StepSummary } from '../../components/instructions/StepSummary';
import { VersionHistory } from '../../components/instructions/VersionHistory';
import { useCatalog } from '../../hooks/instructions/useCatalog';
import { usePublishedSteps } from '../../hooks/instructions/usePublishedSteps';
import { useAction } from '../../hooks/useAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { useParams } from '../../navigation/useParams';
import { createInstructionSource } from '../../services/instructions/instructions.api';
import { invokeOperation } from '../../services/invoke-operation';
import { spacing } from '../../theme';

const PHONE_VIEWS = ['steps', 'history'] as const;

function PublishedContent({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const reference = { instructionId: instruction.id, version: instruction.version };
  const steps = usePublishedSteps(reference);
  const [view, setView] = useState<(typeof PHONE_VIEWS)[number]>('steps');

  const stepList = (
    <RecordList
      list={steps}
      empty={null}
      header={
        isWide ? undefined : (
          <Row wrap>
            <InstructionBadges instruction={instruction} />
          </Row>
        )
      }
      renderCard={(step) => <StepSummary step={step} steps={steps.data ?? []} />}
    />
  );
  const history = (
    <ScrollView contentContainerStyle={[styles.history, isWide ? styles.wideHistory : styles.phoneHistory]}>
      <RecentRuns filter={{ instructionId: instruction.id }} />
      <Card>
        <ListRow
          testID="open-statistics"
          icon="chart-bar"
          title={t('instructions.statistics.title')}
          detail={t('instructions.statistics.description')}
          onPress={() => navigation.navigate('InstructionStatistics', reference)}
        />
      </Card>
      <VersionHistory instructionId={instruction.id} />
    </ScrollView>
  );

  if (isWide) {
    return (
      <View style={styles.panes}>
        <View style={styles.stepsPane}>{stepList}</View>
        <View style={styles.historyPane}>{history}</View>
      </View>
    );
  }
  return (
    <>
      <TabSwitcher
        options={PHONE_VIEWS.map((value) => ({ value, label: t(`instructions.detail.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'steps' ? stepList : history}
    </>
  );
}

function InstructionDetail({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const canEdit = isEditor(useMember().role);
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const { id: instructionId, state, hasDraft } = instruction;

  const edit = useAction(async () => {
    if (!hasDraft) await invokeOperation(startDraft, { instructionId });
    navigation.navigate('InstructionEditor', { instructionId });
  });
  const restore = useAction(() => invokeOperation(setArchived, { instructionId, archived: false }));

  const menu = (
    <OverflowMenu
      testID="instruction-menu"
      items={[
        state === 'published' && {
          icon: 'archive-outline',
          label: t('instructions.detail.archive'),
          onPress: () => setIsConfirmingArchive(true),
        },
        state === 'archived' && {
          icon: 'archive-arrow-up-outline',
          label: t('instructions.detail.restore'),
          onPress: restore.run,
        },
      ]}
    />
  );
  const mainButtons = (canEdit || state === 'published') && (
    <>
      {canEdit && (
        <Button
          grow={!isWide}
          testID="edit-instruction"
          variant="tonal"
          icon="pencil-outline"
          label={t(hasDraft ? 'instructions.detail.openDraft' : 'common.edit')}
          busy={edit.busy}
          onPress={edit.run}
        />
      )}
      {state === 'published' && <StartOnAssetButton instruction={instruction} />}
    </>
  );

  return (
    <Screen
      testID="instruction-detail"
      scroll={state === 'draft'}
      maxWidth={1200}
      title={instruction.title}
      subtitle={joinLabels(describeVersion(t, instruction), describeScope(t, instruction))}
      actions={
        <>
          {isWide && <InstructionBadges instruction={instruction} />}
          {isWide && mainButtons}
          {canEdit && menu}
        </>
      }
      footer={!isWide && mainButtons}
    >
      {state === 'draft' ? (
        <Notice text={t('instructions.errors.notPublished')} />
      ) : (
        <PublishedContent instruction={instruction} />
      )}
      <ConfirmSheet
        visible={isConfirmingArchive}
        tone="warning"
        title={t('instructions.detail.archive')}
        message={t('instructions.detail.archiveMessage')}
        confirmLabel={t('instructions.detail.archive')}
        onConfirm={() => invokeOperation(setArchived, { instructionId, archived: true })}
        onClose={() => setIsConfirmingArchive(false)}
      />
    </Screen>
  );
}

export function InstructionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { instructionId } = useParams<'InstructionDetail'>();
  const live = useLive(createInstructionSource(instructionId));
  const catalogEntry = useCatalog().data?.find(({ id }) => id === instructionId);
  const instruction = live.data ?? catalogEntry;
  if (instruction) return <InstructionDetail instruction={instruction} />;
  return (
    <Screen title={t('instructions.record.instruction')}>
      <AsyncContent live={live}>{() => null}</AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  stepsPane: { flex: 3 },
  historyPane: { flex: 2 },
  history: { gap: spacing.md },
  phoneHistory: { padding: spacing.lg },
  wideHistory: { padding: spacing.xs, paddingEnd: spacing.xxl, paddingBottom: spacing.lg },
});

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
import { AppText } from '../../components/common/AppText';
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

function PublishedContent({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const reference = { instructionId: instruction.id, version: instruction.version };
  const steps = usePublishedSteps(reference);

  const overview = (
    <>
      <Card>
        <Row wrap>
          <InstructionBadges instruction={instruction} />
        </Row>
        <ListRow
          testID="open-statistics"
          icon="chart-bar"
          title={t('instructions.statistics.title')}
          detail={t('instructions.statistics.description')}
          onPress={() => navigation.navigate('InstructionStatistics', reference)}
        />
      </Card>
      <RecentRuns filter={{ instructionId: instruction.id }} />
      <VersionHistory instructionId={instruction.id} />
    </>
  );
  const phoneHeader = (
    <View style={styles.cards}>
      {overview}
      <AppText variant="section">{t('instructions.editor.steps')}</AppText>
    </View>
  );

  return (
    <View style={styles.panes}>
      <View style={styles.steps}>
        <RecordList
          list={steps}
          empty={null}
          header={isWide ? undefined : phoneHeader}
          renderCard={(step) => <StepSummary step={step} steps={steps.data ?? []} />}
        />
      </View>
      {isWide && (
        <ScrollView style={styles.sidePane} contentContainerStyle={[styles.cards, styles.sideContent]}>
          {overview}
        </ScrollView>
      )}
    </View>
  );
}

function InstructionDetail({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
  const footer = (canEdit || state === 'published') && (
    <>
      {canEdit && (
        <Button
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
      actions={canEdit && menu}
      footer={footer}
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
  steps: { flex: 1 },
  sidePane: { flexGrow: 0, width: '40%' },
  sideContent: { padding: spacing.xs, paddingEnd: spacing.xxl, paddingBottom: spacing.lg },
  cards: { gap: spacing.md },
});

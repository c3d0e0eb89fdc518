import type { UnsavedEdits } from '@nearhand/shared/instruction-editing';
import { checkSteps, describeScope, joinLabels, type Draft } from '@nearhand/shared/instructions';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftCommands } from '../../../hooks/instructions/useDraftCommands';
import { useDraftSession } from '../../../hooks/instructions/useDraftSession';
import { useOutlineSteps } from '../../../hooks/instructions/useOutlineSteps';
import { useStepActions } from '../../../hooks/instructions/useStepActions';
import { useAction } from '../../../hooks/useAction';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { Button } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { DetailsSheet } from '../DetailsSheet';
import { DraftNotices } from './DraftNotices';
import { EditorHeaderButtons, EditorMainButtons, type EditorSheet } from './EditorButtons';
import { EditorPanes, type EditorPane } from './EditorPanes';
import { FlowChart } from './FlowChart';
import { PublishSheet } from './PublishSheet';
import { StepForm } from './StepForm';
import { StepList } from './StepList';

interface DraftEditorProps {
  instructionId: string;
  draft: Draft;
  unsavedEdits: UnsavedEdits | null;
  onStartNewDraft: () => void;
}

export function DraftEditor({
  instructionId,
  draft,
  unsavedEdits,
  onStartNewDraft,
}: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [state, session] = useDraftSession(instructionId, draft, unsavedEdits);
  const { details, steps } = state.content;
  const [selection, setSelection] = useState({ stepId: steps[0]?.id, index: 0 });
  const [pane, setPane] = useState<EditorPane>(steps.length > 1 ? 'steps' : 'form');
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  const selectStep = useCallback(
    (stepId: string) => {
      setSelection({ stepId, index: session.getState().content.steps.findIndex(({ id }) => id === stepId) });
      setPane('form');
    },
    [session],
  );
  const actions = useStepActions(session, selectStep);
  const commands = useDraftCommands(instructionId, session);
  const publish = useAction(commands.publishDraft);

  // If the selected step was deleted, the step now at its index is shown.
  const step = steps.find(({ id }) => id === selection.stepId) ?? steps[selection.index] ?? steps.at(-1);
  const selectedIndex = step ? step.order - 1 : -1;
  const outlineSteps = useOutlineSteps(steps);
  const deferredIndex = useDeferredValue(selectedIndex);
  const findings = useMemo(() => checkSteps(outlineSteps), [outlineSteps]);

  const subtitle = joinLabels(
    t('instructions.draftVersion', { version: state.version }),
    t(`instructions.saveStatus.${state.status.kind}`),
    state.mergedFrom && t('instructions.editor.mergedFrom', { name: state.mergedFrom }),
    isWide && describeScope(t, details),
    isWide && state.version > 1 && t('instructions.editor.previousUnchanged', { version: state.version - 1 }),
  );
  const form = step ? (
    <StepForm
      instructionId={instructionId}
      step={step}
      allSteps={outlineSteps}
      findings={findings.filter(({ stepId }) => stepId === step.id)}
      actions={actions}
    />
  ) : (
    <EmptyState
      icon="playlist-plus"
      title={t('instructions.editor.noSteps')}
      message={t('instructions.finding.noSteps')}
    >
      <Button icon="plus" label={t('instructions.editor.addStep')} onPress={actions.addStep} />
    </EmptyState>
  );

  return (
    <Screen
      testID="instruction-editor"
      scroll={false}
      title={details.title}
      subtitle={subtitle}
      actions={
        <EditorHeaderButtons
          session={session}
          canUndo={state.canUndo}
          canRedo={state.canRedo}
          commands={commands}
          onOpenSheet={setSheet}
        />
      }
      footer={!isWide && <EditorMainButtons commands={commands} onOpenSheet={setSheet} />}
    >
      <EditorPanes
        notice={
          sheet === null && <DraftNotices state={state} session={session} onStartNewDraft={onStartNewDraft} />
        }
        steps={
          <StepList
            steps={outlineSteps}
            findings={findings}
            selectedIndex={deferredIndex}
            actions={actions}
            onSelect={selectStep}
          />
        }
        form={form}
        flow={<FlowChart steps={outlineSteps} selectedIndex={deferredIndex} onSelect={selectStep} />}
        formKey={step?.id}
        formLabel={t('instructions.stepNumber', { step: step?.order ?? 1 })}
        activePane={pane}
        onPaneChange={setPane}
        onAddStep={actions.addStep}
      />
      {sheet === 'details' && (
        <DetailsSheet
          title={t('instructions.details.title')}
          submitLabel={t('common.save')}
          details={details}
          onSubmit={(changedDetails) => session.edit((content) => ({ ...content, details: changedDetails }))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'publish' && (
        <PublishSheet
          version={state.version}
          steps={outlineSteps}
          findings={findings}
          publish={publish}
          onSelectStep={selectStep}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        visible={sheet === 'discard'}
        title={t('instructions.editor.discard')}
        message={t(
          state.version > 1
            ? 'instructions.editor.discardMessage'
            : 'instructions.editor.discardFirstMessage',
        )}
        confirmLabel={t('common.discard')}
        onConfirm={commands.discardDraft}
        onClose={closeSheet}
      />
    </Screen>
  );
}

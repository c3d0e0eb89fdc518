import { describeRun, joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../components/hands-free/CommandButton';
import { DictationPanel } from '../../components/hands-free/DictationPanel';
import { HeadsetBanner } from '../../components/hands-free/HeadsetBanner';
import { HeadsetContent } from '../../components/hands-free/HeadsetContent';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { KeypadPanel } from '../../components/hands-free/KeypadPanel';
import { BackCommand, HomeCommand } from '../../components/hands-free/NavigationCommands';
import { PagedText } from '../../components/hands-free/PagedText';
import { PhotoPanel } from '../../components/hands-free/PhotoPanel';
import { SplitPanes } from '../../components/hands-free/SplitPanes';
import { StepInputRow } from '../../components/hands-free/StepInputRow';
import { StepVisuals } from '../../components/hands-free/StepVisuals';
import { VoiceFailureBanner } from '../../components/hands-free/VoiceFailureBanner';
import { useSpeak } from '../../hooks/hands-free/useNarration';
import { useVoiceRunner, type VoiceRunner } from '../../hooks/hands-free/useVoiceRunner';
import { useVoiceState } from '../../hooks/hands-free/useVoiceState';
import { useRunner, type Runner } from '../../hooks/instructions/useRunner';
import { useAction } from '../../hooks/useAction';
import { useParams } from '../../navigation/useParams';
import { voiceSession } from '../../services/hands-free/voice-session';

type Panel = 'step' | 'options' | 'photo' | 'keypad' | 'note' | 'abort';

interface PanelProps {
  runner: Runner;
  onOpenPanel: (panel: Panel) => void;
}

function StepPanel({
  runner,
  voiceRunner,
  onOpenPanel,
}: PanelProps & { voiceRunner: VoiceRunner }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrating } = useVoiceState();
  const { run, step, entry, validation, captures } = runner;
  const needsNote = !validation.ready && validation.missing === 'note';

  const commands = (
    <>
      <CommandButton
        label={t('handsFree.commands.back')}
        disabled={!runner.canGoBack}
        onPress={voiceRunner.goBack}
      />
      <CommandButton
        label={t(isNarrating ? 'handsFree.commands.stopReading' : 'handsFree.commands.repeat')}
        onPress={isNarrating ? voiceSession.narrator.stop : voiceRunner.repeatStep}
      />
      <CommandButton label={t('handsFree.commands.takePhoto')} onPress={() => onOpenPanel('photo')} />
      <CommandButton
        label={t('handsFree.commands.callExpert')}
        onPress={() =>
          navigation.navigate('Contacts', {
            runId: run.id,
            ...(run.assetId !== null && { assetId: run.assetId }),
          })
        }
      />
      <CommandButton label={t('handsFree.commands.options')} onPress={() => onOpenPanel('options')} />
      <CommandButton label={t('handsFree.commands.next')} onPress={voiceRunner.confirmStep} />
    </>
  );
  return (
    <HeadsetScreen
      testID="headset-runner"
      title={joinLabels(t('instructions.stepOf', { step: step.order, total: run.stepCount }), run.assetTag)}
      commands={commands}
    >
      <SplitPanes key={step.id}>
        <PagedText title={step.title} body={step.body} />
        <StepVisuals key={captures.length} step={step} captures={captures} />
      </SplitPanes>
      <StepInputRow
        runner={runner}
        onNumber={voiceRunner.enterNumber}
        onOpenKeypad={() => onOpenPanel('keypad')}
      />
      {voiceRunner.warning !== null && (
        <HeadsetBanner testID="headset-warning" icon="alert" text={voiceRunner.warning}>
          {needsNote && (
            <CommandButton
              compact
              label={t('handsFree.commands.addNote')}
              onPress={() => onOpenPanel('note')}
            />
          )}
        </HeadsetBanner>
      )}
      {voiceRunner.warning === null && entry.note !== '' && (
        <HeadsetBanner testID="headset-note" icon="note-text-outline" tone="primary" text={entry.note} />
      )}
    </HeadsetScreen>
  );
}

function OptionsPanel({ runner: { run }, onOpenPanel }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const commands = (
    <>
      <CommandButton label={t('handsFree.commands.showStep')} onPress={() => onOpenPanel('step')} />
      <CommandButton label={t('handsFree.commands.addNote')} onPress={() => onOpenPanel('note')} />
      <HomeCommand />
      <CommandButton
        destructive
        label={t('handsFree.commands.abortRun')}
        onPress={() => onOpenPanel('abort')}
      />
    </>
  );
  return (
    <HeadsetScreen title={t('handsFree.commands.options')} commands={commands}>
      <VoiceFailureBanner />
      <PagedText title={describeRun(run)} body={t('handsFree.runner.optionsHint')} />
    </HeadsetScreen>
  );
}

function ActiveRun({ runner }: { runner: Runner }): ReactNode {
  const { t } = useTranslation();
  const speak = useSpeak();
  const voiceRunner = useVoiceRunner(runner);
  const abort = useAction(runner.abortRun);
  const [panel, setPanel] = useState<Panel>('step');
  const closePanel = (): void => setPanel('step');

  function submitNumber(value: number): void {
    voiceRunner.enterNumber(value);
    closePanel();
  }

  function submitNote(note: string): void {
    runner.updateEntry({ note });
    closePanel();
  }

  switch (panel) {
    case 'step':
      return <StepPanel runner={runner} voiceRunner={voiceRunner} onOpenPanel={setPanel} />;
    case 'options':
      return <OptionsPanel runner={runner} onOpenPanel={setPanel} />;
    case 'photo':
      return (
        <PhotoPanel
          context={runner.captureContext}
          onSaved={() => speak(t('handsFree.camera.saved'))}
          onClose={closePanel}
        />
      );
    case 'keypad':
      return <KeypadPanel title={runner.step.title} onSubmit={submitNumber} onClose={closePanel} />;
    case 'note':
      return (
        <DictationPanel
          title={runner.step.title}
          prompt={t('handsFree.note.prompt')}
          initialText={runner.entry.note}
          submitLabel={t('handsFree.commands.saveNote')}
          onSubmit={submitNote}
          onClose={closePanel}
        />
      );
    case 'abort':
      return (
        <DictationPanel
          required
          title={t('handsFree.runner.abortTitle')}
          prompt={t('handsFree.runner.abortPrompt')}
          initialText=""
          submitLabel={t('handsFree.commands.confirm')}
          onSubmit={abort.run}
          onClose={closePanel}
        />
      );
  }
}

export function HeadsetRunnerScreen(): ReactNode {
  const { t } = useTranslation();
  const runner = useRunner(useParams<'Runner'>().runId);
  if (runner.data) return <ActiveRun runner={runner.data} />;
  return (
    <HeadsetScreen title={t('instructions.runner.title')} commands={<BackCommand />}>
      <HeadsetContent live={runner} />
    </HeadsetScreen>
  );
}

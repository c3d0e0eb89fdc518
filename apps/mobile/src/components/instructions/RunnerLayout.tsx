import { getNextStepId, getVisitKey, isolateLeftToRight } from '@nearhand/shared/instructions';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet } from 'react-native';
import type { RunControls } from '../../hooks/instructions/useRunControls';
import { showError } from '../../services/toast';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { RUNNER_MAX_WIDTH, RunnerHeader } from './RunnerHeader';

interface RunnerLayoutProps extends PropsWithChildren {
  controls: RunControls;
  subtitle: string;
  headerAction: ReactNode;
}

function getConfirmLabel({ step, validation }: RunControls): 'finish' | 'next' | 'confirm' {
  const isLastStep = validation.ready
    ? getNextStepId(step, validation.confirmation.value) === null
    : step.defaultNext === null && step.branches.length === 0;
  if (isLastStep) return 'finish';
  return step.input.kind === 'none' ? 'next' : 'confirm';
}

/** The header, progress bar and step buttons shared by the runner and the editor's preview. */
export function RunnerLayout({ controls, subtitle, headerAction, children }: RunnerLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { run, step, validation } = controls;
  const visitKey = getVisitKey(run);
  const [rejectedVisitKey, setRejectedVisitKey] = useState<string | null>(null);
  const progressLabel = t('instructions.stepOf', { step: step.order, total: run.stepCount });

  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${progressLabel}. ${step.title}`);
  }, [visitKey, progressLabel, step.title]);

  async function handleConfirm(): Promise<void> {
    const { ready } = await controls.confirmStep();
    setRejectedVisitKey(ready ? null : visitKey);
  }

  const header = (
    <RunnerHeader title={run.instructionTitle} subtitle={subtitle}>
      <AppText testID="run-progress" variant="title" tone="onFill">
        {isolateLeftToRight(t, `${step.order} / ${run.stepCount}`)}
      </AppText>
      {headerAction}
    </RunnerHeader>
  );
  const footer = (
    <>
      {rejectedVisitKey === visitKey && !validation.ready && (
        <AppText testID="answer-error" role="alert" bold tone="error" style={styles.error}>
          {t(`instructions.runner.missing.${validation.missing}`)}
        </AppText>
      )}
      <Button
        large
        testID="step-back"
        variant="tonal"
        icon="arrow-left"
        label={t('instructions.runner.back')}
        disabled={!controls.canGoBack}
        onPress={() => controls.goBack().catch(showError)}
      />
      <Button
        large
        grow
        testID="confirm-step"
        iconAfter="arrow-right"
        label={t(`instructions.runner.${getConfirmLabel(controls)}`)}
        onPress={() => handleConfirm().catch(showError)}
      />
    </>
  );

  return (
    <Screen
      testID="runner"
      scroll={false}
      maxWidth={RUNNER_MAX_WIDTH}
      title={run.instructionTitle}
      header={header}
      footer={footer}
    >
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <ProgressBar value={step.order / run.stepCount} label={progressLabel} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  error: { width: '100%' },
});

import { getNextStepId, getVisitKey, isolateLeftToRight } from '@nearhand/shared/instructions';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { RunControls } from '../../hooks/instructions/useRunControls';
import { useTextWidth } from '../../hooks/useTextWidth';
import { showError } from '../../services/toast';
import { MAX_HEADER_TEXT_SCALE, radius, spacing, touchTarget, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { RUNNER_MAX_WIDTH, RunnerHeader } from './RunnerHeader';

interface RunnerLayoutProps extends PropsWithChildren {
  controls: RunControls;
  subtitle: string;
  headerAction: ReactNode;
  /** Secondary controls below the step. */
  tools?: ReactNode;
}

/** Covers the list's padding and the error line that the footer gains. */
const INPUT_SCROLL_MARGIN = 64;

/** Below this `useTextWidth`, Back is an icon, so that both buttons stay on one row. */
const BACK_LABEL_MIN_TEXT_WIDTH = 340;

function getConfirmLabel({ step, validation }: RunControls): 'finish' | 'next' | 'confirm' {
  const isLastStep = validation.ready
    ? getNextStepId(step, validation.confirmation.value) === null
    : step.defaultNext === null && step.branches.length === 0;
  if (isLastStep) return 'finish';
  return step.input.kind === 'none' ? 'next' : 'confirm';
}

/** The header, progress bar and step buttons shared by the runner and the editor's preview. `children` is the step. */
export function RunnerLayout({
  controls,
  subtitle,
  headerAction,
  tools,
  children,
}: RunnerLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { reducedMotion } = useTheme();
  const showsBackLabel = useTextWidth() >= BACK_LABEL_MIN_TEXT_WIDTH;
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

  const heights = useRef({ step: 0, viewport: 0 });

  /** The inputs end the step's card, so long text or media can push them out of view. */
  function scrollToInputs(): void {
    const y = heights.current.step + INPUT_SCROLL_MARGIN - heights.current.viewport;
    scrollView.current?.scrollTo({ y: Math.max(0, y), animated: !reducedMotion });
  }

  async function handleConfirm(): Promise<void> {
    const { ready } = await controls.confirmStep();
    setRejectedVisitKey(ready ? null : visitKey);
    if (!ready) scrollToInputs();
  }

  const header = (
    <RunnerHeader title={run.instructionTitle} subtitle={subtitle}>
      <AppText
        testID="run-progress"
        variant="title"
        tone="onFill"
        maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
      >
        {isolateLeftToRight(t, `${step.order} / ${run.stepCount}`)}
      </AppText>
      {headerAction}
    </RunnerHeader>
  );
  const backProps = {
    testID: 'step-back',
    icon: 'arrow-left',
    label: t('instructions.runner.back'),
    disabled: !controls.canGoBack,
    onPress: () => controls.goBack().catch(showError),
  } as const;
  const footer = (
    <>
      {rejectedVisitKey === visitKey && !validation.ready && (
        <AppText testID="answer-error" role="alert" bold tone="error" style={styles.error}>
          {t(`instructions.runner.missing.${validation.missing}`)}
        </AppText>
      )}
      {showsBackLabel ? (
        <Button large variant="tonal" {...backProps} />
      ) : (
        <IconButton tonal {...backProps} style={styles.backIcon} />
      )}
      <Button
        large
        grow
        testID="confirm-step"
        iconAfter="arrow-right"
        label={t(`instructions.runner.${getConfirmLabel(controls)}`)}
        onPress={() => handleConfirm().catch(showError)}
        style={styles.confirm}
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
        onLayout={({ nativeEvent }) => (heights.current.viewport = nativeEvent.layout.height)}
      >
        <View onLayout={({ nativeEvent }) => (heights.current.step = nativeEvent.layout.height)}>
          {children}
        </View>
        {tools}
      </ScrollView>
      <ProgressBar value={step.order / run.stepCount} label={progressLabel} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  error: { width: '100%' },
  backIcon: { width: touchTarget.large, height: touchTarget.large, borderRadius: radius.button },
  confirm: { flexBasis: '50%' },
});

import type { Translate } from '@nearhand/shared/i18n';
import {
  formatLimitExceeded,
  formatQuantity,
  formatRange,
  formatTypedNumber,
  getRangeSide,
  type MissingInput,
  type SensorSource,
  type Step,
} from '@nearhand/shared/instructions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEVICE_DECIMAL_MARK } from '../../services/instructions/decimal-mark';
import type { Runner } from '../instructions/useRunner';
import { useAction } from '../useAction';
import { useNarration, useSpeak } from './useNarration';

export interface VoiceRunner {
  /** The reason why the step cannot be confirmed, once it is relevant to the user. */
  warning: string | null;
  repeatStep: () => void;
  /** Sets the entry and reads it back. The value is recorded only by `confirmStep`. */
  enterNumber: (value: number, sensor?: SensorSource) => void;
  confirmStep: () => Promise<void>;
  goBack: () => Promise<void>;
}

function joinSentences(...sentences: (string | null)[]): string {
  return sentences.flatMap((sentence) => (sentence ? [sentence.replace(/[^.!?؟]$/u, '$&.')] : [])).join(' ');
}

function describeStep(t: Translate, { order, title, body, input }: Step): string {
  const range = formatRange(t, input);
  return joinSentences(
    t('instructions.stepNumber', { step: order }),
    title,
    body,
    range && t('instructions.runner.expected', { range }),
  );
}

/** Adds narration and spoken prompts to `runner`. */
export function useVoiceRunner(runner: Runner): VoiceRunner {
  const { t } = useTranslation();
  const speak = useSpeak();
  const { run, step, validation } = runner;
  // Identifies the step visit in which "Next" was rejected.
  const [rejectedVisitTime, setRejectedVisitTime] = useState<number | null>(null);
  const stepText = describeStep(t, step);
  useNarration(stepText, run.stepShownAt);

  const describeMissingInput = (missing: MissingInput): string => t(`handsFree.runner.missing.${missing}`);

  function enterNumber(value: number, sensor?: SensorSource): void {
    runner.updateEntry({ text: formatTypedNumber(value, DEVICE_DECIMAL_MARK), sensor: sensor ?? null });
    const limitExceeded = formatLimitExceeded(t, step.input, getRangeSide(step.input, value));
    speak(joinSentences(formatQuantity(value, step.input.unit), limitExceeded));
  }

  const confirm = useAction(async () => {
    const result = await runner.confirmStep();
    if (result.ready) return;
    setRejectedVisitTime(run.stepShownAt);
    speak(describeMissingInput(result.missing));
  });

  function getWarning(): string | null {
    if (validation.ready) return null;
    if (validation.missing !== 'note' && rejectedVisitTime !== run.stepShownAt) return null;
    return joinSentences(
      formatLimitExceeded(t, step.input, validation.range),
      describeMissingInput(validation.missing),
    );
  }

  return {
    warning: getWarning(),
    repeatStep: () => void speak(stepText),
    enterNumber,
    confirmStep: confirm.run,
    goBack: useAction(runner.goBack).run,
  };
}

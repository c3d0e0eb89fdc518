import { AppError } from '@nearhand/shared/core';
import { MAX_OUTCOME_LENGTH, outcomeSchema } from '@nearhand/shared/reach';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast';
import { useCallActions } from '../reach/useCallActions';
import { useMessageDraft } from '../reach/useMessageDraft';

export interface OutcomeDraft {
  text: string;
  setText: (text: string) => void;
  isDirty: boolean;
  isTooLong: boolean;
  /** Does nothing unless `isDirty`. On failure it rejects and keeps the draft. */
  saveDraft: () => Promise<void>;
}

/** The outcome note being edited. Unsaved text is persisted on the device, so leaving the screen loses nothing. */
export function useOutcomeDraft(callId: string, savedOutcome: string): OutcomeDraft {
  const { t } = useTranslation();
  const { saveOutcome } = useCallActions();
  const [storedDraft, updateStoredDraft] = useMessageDraft(`outcome-${callId}`);
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? (storedDraft || savedOutcome);
  const isDirty = text.trim() !== savedOutcome;
  const isTooLong = !outcomeSchema.safeParse(text).success;

  return {
    text,
    isDirty,
    isTooLong,
    setText(newText): void {
      setTypedText(newText);
      updateStoredDraft(() => newText);
    },
    async saveDraft(): Promise<void> {
      if (!isDirty) return;
      if (isTooLong)
        throw new AppError('invalid-argument', 'calls.summary.outcomeTooLong', { max: MAX_OUTCOME_LENGTH });
      await saveOutcome(callId, text);
      setTypedText((current) => current ?? text);
      updateStoredDraft((current) => (current === text ? '' : current));
      showToast('success', t('calls.summary.outcomeSaved'));
    },
  };
}

import { RUN_LIMITS } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface AbortRunSheetProps {
  onAbort: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function AbortRunSheet({ onAbort, onClose }: AbortRunSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasReason = reason.trim() !== '';
  const abort = useAction(async () => {
    setIsSubmitted(true);
    if (!hasReason) return;
    await onAbort(reason);
    onClose();
  });

  return (
    <Sheet
      visible
      dialog
      dirty={hasReason}
      title={t('instructions.runner.abort')}
      onClose={onClose}
      footer={
        <Button
          grow
          large
          testID="confirm-abort"
          tone="error"
          label={t('instructions.runner.abort')}
          busy={abort.busy}
          onPress={abort.run}
        />
      }
    >
      <AppText>{t('instructions.runner.abortMessage')}</AppText>
      <TextField
        multiline
        testID="abort-reason"
        label={t('instructions.record.abortReason')}
        error={isSubmitted && !hasReason ? t('instructions.errors.reasonNeeded') : undefined}
        maxLength={RUN_LIMITS.noteLength}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}

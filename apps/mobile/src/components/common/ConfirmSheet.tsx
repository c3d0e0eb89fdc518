import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  tone?: Tone;
  /** The sheet closes once this succeeds. A failure shows as a toast and leaves it open. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  tone = 'error',
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    sheet.onClose();
  });
  const footer = (
    <>
      <Button grow variant="tonal" label={t('common.cancel')} onPress={sheet.onClose} />
      <Button
        grow
        testID="confirm"
        tone={tone}
        label={confirmLabel}
        busy={confirm.busy}
        onPress={confirm.run}
      />
    </>
  );
  return (
    <Sheet dialog {...sheet} footer={footer}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface EditSheetProps extends PropsWithChildren {
  title: string;
  isDirty: boolean;
  /** Validates the form, saves it and closes the sheet. A rejection shows as a toast and leaves the sheet open. */
  onSubmit: () => Promise<void>;
  onRemove?: () => Promise<void>;
  onClose: () => void;
}

/** The frame of the review screen's forms. */
export function EditSheet({
  title,
  isDirty,
  onSubmit,
  onRemove,
  onClose,
  children,
}: EditSheetProps): ReactNode {
  const { t } = useTranslation();
  const submit = useAction(onSubmit);
  const remove = useAction(async () => onRemove?.());
  const footer = (
    <>
      {onRemove && (
        <Button
          testID="edit-remove"
          variant="tonal"
          tone="error"
          label={t('common.delete')}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
      <Button grow testID="edit-save" label={t('common.save')} busy={submit.busy} onPress={submit.run} />
    </>
  );
  return (
    <Sheet visible testID="edit-sheet" title={title} dirty={isDirty} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}

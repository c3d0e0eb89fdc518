import { getActiveMembers, type Contact } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useCurrentCall } from '../../hooks/reach/useCurrentCall';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../services/toast';
import { ContactPickerSheet } from './ContactPickerSheet';

export function AddParticipantSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const current = useCurrentCall();
  const { addParticipant } = useCallActions();
  const addContact = useAction(async ({ user }: Contact) => {
    await addParticipant(user.id);
    onClose();
    showToast('info', t('reach.addParticipant.ringing', { name: user.name }));
  });
  if (!visible || !current) return null;
  return (
    <ContactPickerSheet
      title={t('reach.addParticipant.title')}
      excludedIds={getActiveMembers(current).map(({ id }) => id)}
      onPick={addContact.run}
      onClose={onClose}
    />
  );
}

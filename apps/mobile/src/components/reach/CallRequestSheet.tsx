import { MAX_REQUEST_NOTE_LENGTH, requestNoteSchema } from '@nearhand/shared/reach';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallActions } from '../../hooks/reach/useCallActions';
import type { Dialer, DialTarget } from '../../hooks/reach/useDialer';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { SubjectBanner } from './SubjectBanner';

/** Opens when `dialer` targets a busy or offline user. */
export function CallRequestSheet({ dialer }: { dialer: Dialer }): ReactNode {
  return dialer.requestTarget && <CallRequestForm dialer={dialer} target={dialer.requestTarget} />;
}

function CallRequestForm({ dialer, target }: { dialer: Dialer; target: DialTarget }): ReactNode {
  const { t } = useTranslation();
  const { requestCall } = useCallActions();
  const [note, setNote] = useState('');
  const { user, presence, subject } = target;
  const hasNote = note.trim() !== '';
  const isNoteValid = requestNoteSchema.safeParse(note).success;
  const sendRequest = useAction(async () => {
    await requestCall(user.id, subject, note);
    dialer.clearRequestTarget();
  });

  const footer = (
    <>
      <Button
        grow
        testID="ring-anyway"
        variant="tonal"
        label={t('reach.request.ringAnyway')}
        // A ring carries no note, so it would discard the typed text.
        disabled={hasNote}
        busy={dialer.ring.busy}
        onPress={() => dialer.ring.run(target)}
      />
      <Button
        grow
        testID="send-request"
        icon="email-outline"
        label={t('reach.request.send')}
        disabled={!isNoteValid}
        busy={sendRequest.busy}
        onPress={sendRequest.run}
      />
    </>
  );
  return (
    <Sheet
      visible
      dialog
      testID="call-request-sheet"
      title={t(presence === 'busy' ? 'reach.request.busyTitle' : 'reach.request.offlineTitle', {
        name: user.name,
      })}
      dirty={hasNote}
      footer={footer}
      onClose={dialer.clearRequestTarget}
    >
      <AppText tone="secondary">{t('reach.request.explanation')}</AppText>
      <SubjectBanner label={t('reach.subject.preview')} subject={subject} />
      <TextField
        multiline
        testID="request-note"
        label={t('reach.request.note')}
        placeholder={t('reach.request.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        error={
          isNoteValid
            ? undefined
            : t('reach.errors.tooLong', { length: note.trim().length, max: MAX_REQUEST_NOTE_LENGTH })
        }
      />
    </Sheet>
  );
}

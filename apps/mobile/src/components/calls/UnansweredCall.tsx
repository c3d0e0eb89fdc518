import { getCallSubject, type CallView } from '@nearhand/shared/reach';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** The summary of a call that nobody accepted, with the ways to try again. */
export function UnansweredCall({ view }: { view: CallView }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { placeCall, requestCall } = useCallActions();
  const [isRequestSent, setIsRequestSent] = useState(false);

  const { call, endReason } = view;
  const isHost = call.hostId === member.id;
  const isCallee = call.calleeIds.includes(member.id);
  const subject = getCallSubject(call);
  const contacts = (isCallee ? [call.hostId] : call.calleeIds).map((id) => ({ id, name: call.names[id] ?? '' }));
  const callerResult = endReason === 'busy' || endReason === 'cancelled' ? endReason : 'noAnswer';
  const unacceptedResult = isCallee ? 'missed' : callerResult;
  const result = endReason === 'declined' ? 'declined' : unacceptedResult;

  const callAgain = useAction(() => placeCall({ callees: contacts, subject }));
  const sendRequest = useAction(async () => {
    await Promise.all(contacts.map(({ id }) => requestCall(id, subject)));
    setIsRequestSent(true);
  });

  return (
    <EmptyState
      testID="call-unanswered"
      icon="phone-missed"
      tone="warning"
      title={t(`calls.unanswered.${result}`)}
      message={[contacts.map(({ name }) => name).join(t('calls.nameSeparator')), call.assetTag, formatDateTime(call.startedAt)].filter(Boolean).join(' · ')}
    >
      <View style={styles.actions}>
        {(isHost || isCallee) && (
          <Button testID="call-again" icon="video" label={t(isHost ? 'calls.unanswered.callAgain' : 'calls.unanswered.callBack')} busy={callAgain.busy} onPress={callAgain.run} />
        )}
        {isHost && (
          <>
            <Button
              variant="tonal"
              testID="call-send-request"
              icon={isRequestSent ? 'check' : 'email-outline'}
              label={t(isRequestSent ? 'calls.unanswered.requestSent' : 'calls.unanswered.sendRequest')}
              disabled={isRequestSent}
              busy={sendRequest.busy}
              onPress={sendRequest.run}
            />
            <Button
              variant="text"
              label={t('calls.unanswered.callSomeoneElse')}
              onPress={() => navigation.dispatch(StackActions.popTo('Contacts', { assetId: call.assetId ?? undefined, runId: call.runId ?? undefined }))}
            />
          </>
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch', gap: spacing.sm } });

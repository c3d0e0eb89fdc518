import {
  getCounterpartIds,
  getCounterpartNames,
  pickCallSubject,
  type CallView,
} from '@nearhand/shared/reach';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useDialer } from '../../hooks/reach/useDialer';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { CallRequestSheet } from '../reach/CallRequestSheet';

type UnansweredReason = 'declined' | 'missed' | 'busy' | 'cancelled' | 'noAnswer';

function getUnansweredReason({ endReason }: CallView, isHost: boolean): UnansweredReason {
  if (endReason === 'declined') return 'declined';
  if (!isHost) return 'missed';
  return endReason === 'busy' || endReason === 'cancelled' ? endReason : 'noAnswer';
}

/** The summary of a call that nobody accepted, with the ways to try again. */
export function UnansweredCall({ view }: { view: CallView }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { requestCall } = useCallActions();
  const dialer = useDialer();
  const [isRequestSent, setIsRequestSent] = useState(false);

  const { call } = view;
  const isHost = call.hostId === member.id;
  const subject = pickCallSubject(call);
  const counterpartIds = getCounterpartIds(call, member.id);
  // A ring for the first available expert has several counterparts, and is repeated from Contacts.
  const contactId = counterpartIds.length === 1 ? counterpartIds[0] : undefined;
  const names = getCounterpartNames(call, member.id).join(t('reach.listSeparator'));
  const contactsParams = { assetId: call.assetId ?? undefined, runId: call.runId ?? undefined };

  const sendRequest = useAction(async (toId: string) => {
    await requestCall(toId, subject);
    setIsRequestSent(true);
  });

  return (
    <EmptyState
      testID="call-unanswered"
      icon="phone-missed"
      tone="warning"
      title={t(`calls.unanswered.${getUnansweredReason(view, isHost)}`)}
      message={[names, call.assetTag, formatDateTime(call.startedAt)].filter(Boolean).join(' · ')}
    >
      <View style={styles.actions}>
        {contactId !== undefined && (
          <Button
            testID="call-again"
            icon="video"
            label={t(isHost ? 'calls.unanswered.callAgain' : 'calls.unanswered.callBack')}
            busy={dialer.dialById.busy}
            onPress={() => dialer.dialById.run(contactId, subject)}
          />
        )}
        {contactId !== undefined && isHost && !isRequestSent && (
          <Button
            variant="tonal"
            testID="call-send-request"
            icon="email-outline"
            label={t('calls.unanswered.sendRequest')}
            busy={sendRequest.busy}
            onPress={() => sendRequest.run(contactId)}
          />
        )}
        {isHost && (
          <Button
            variant="tonal"
            icon="account-search"
            label={t('calls.unanswered.callSomeoneElse')}
            onPress={() => navigation.dispatch(StackActions.popTo('Contacts', contactsParams))}
          />
        )}
      </View>
      <CallRequestSheet dialer={dialer} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch', gap: spacing.sm } });

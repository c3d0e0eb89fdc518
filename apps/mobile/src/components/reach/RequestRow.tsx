import { describeSubject, getRequestState, pickCallSubject, type CallRequest } from '@nearhand/shared/reach';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallActions } from '../../hooks/reach/useCallActions';
import type { Dialer } from '../../hooks/reach/useDialer';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMember } from '../../hooks/useMember';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { JoinRequestButton } from './JoinRequestButton';
import { PersonRow } from './PersonRow';

const STATE_TONES = { pending: 'warning', accepted: 'success', expired: 'neutral' } as const;

export function RequestRow({
  request,
  now,
  dialer,
}: {
  request: CallRequest;
  now: number;
  dialer: Dialer;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { formatRelativeTime } = useFormatters();
  const { requestCall } = useCallActions();
  const resend = useAction(() => requestCall(request.toId, request, request.note));
  const isRecipient = request.toId === useMember().id;
  const state = getRequestState(request, now);
  const { emailState } = request;
  const peer = isRecipient
    ? { id: request.fromId, name: request.fromName }
    : { id: request.toId, name: request.toName };
  const statusText = isRecipient ? t('reach.request.received') : t(`reach.email.${emailState}.title`);
  const canJoin = isRecipient && state === 'pending';
  const canResend =
    !isRecipient && state === 'pending' && (emailState === 'retrying' || emailState === 'failed');

  return (
    <>
      <Row>
        <PersonRow
          name={peer.name}
          details={[`${statusText} · ${formatRelativeTime(request.createdAt)}`, describeSubject(request, t)]}
          trailing={<Badge tone={STATE_TONES[state]} label={t(`reach.request.states.${state}`)} />}
          onPress={
            isRecipient ? () => navigation.navigate('JoinRequest', { requestId: request.id }) : undefined
          }
        />
        {canJoin && isWide && <JoinRequestButton request={request} />}
        {!canJoin && (
          <IconButton
            tonal
            icon="video-outline"
            label={t('reach.callName', { name: peer.name })}
            onPress={() => dialer.dialById.run(peer.id, pickCallSubject(request))}
          />
        )}
      </Row>
      {request.note ? <AppText numberOfLines={4}>{request.note}</AppText> : null}
      {canJoin && !isWide && <JoinRequestButton request={request} />}
      {canResend && (
        <Notice
          tone="warning"
          icon="email-alert-outline"
          text={t(`reach.email.${emailState}.detail`)}
          action={<Button variant="text" label={t('common.retry')} busy={resend.busy} onPress={resend.run} />}
        />
      )}
    </>
  );
}

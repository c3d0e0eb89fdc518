import { getRequestState, type CallRequest } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { JoinRequestButton } from '../../components/reach/JoinRequestButton';
import { PersonRow } from '../../components/reach/PersonRow';
import { PresenceBadge } from '../../components/reach/PresenceBadge';
import { SubjectBanner } from '../../components/reach/SubjectBanner';
import { useOpenThread } from '../../hooks/reach/useOpenThread';
import { usePresence } from '../../hooks/reach/usePresence';
import { useFormatters } from '../../hooks/useFormatters';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { openTab } from '../../navigation/navigation-ref';
import { useParams } from '../../navigation/useParams';
import { createRequestByIdSource } from '../../services/reach/requests.api';

/** The target of the e-mailed link. Opening it writes nothing, because mail scanners follow links. */
export function JoinRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { requestId } = useParams<'JoinRequest'>();
  const requests = useLive(createRequestByIdSource(member, requestId));
  return (
    <Screen testID="join-request-screen" maxWidth={640} title={t('reach.join.title')}>
      <AsyncContent live={requests} skeletonCards={1}>
        {([request]) =>
          request?.toId === member.id ? (
            <RequestDetails request={request} />
          ) : (
            <EmptyState
              testID="request-refused"
              icon="link-off"
              tone="neutral"
              title={t('reach.join.wrongUserTitle')}
              message={t('reach.join.wrongUserMessage', { email: member.email })}
            >
              <Button variant="tonal" label={t('reach.join.openCalls')} onPress={() => openTab('Calls')} />
            </EmptyState>
          )
        }
      </AsyncContent>
    </Screen>
  );
}

function RequestDetails({ request }: { request: CallRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime, formatDateTime } = useFormatters();
  const state = getRequestState(request, useNow(5000));
  const senderPresence = usePresence([request.fromId]).get(request.fromId);
  const openThread = useOpenThread();
  const name = request.fromName;
  return (
    <>
      <Card>
        <PersonRow
          name={name}
          details={[`${t('reach.request.received')} · ${formatRelativeTime(request.createdAt)}`]}
          trailing={senderPresence && <PresenceBadge presence={senderPresence.presence} />}
        />
        <SubjectBanner label={t('reach.subject.about')} subject={request} />
        {request.note ? <AppText selectable>{request.note}</AppText> : null}
      </Card>
      {state === 'pending' ? (
        <>
          <AppText tone="secondary">
            {t('reach.join.explanation', { name, time: formatDateTime(request.expiresAt) })}
          </AppText>
          <JoinRequestButton large request={request} />
        </>
      ) : (
        <Notice
          testID={`request-${state}`}
          tone={state === 'expired' ? 'warning' : 'success'}
          icon={state === 'expired' ? 'clock-alert-outline' : 'check-circle-outline'}
          title={t(`reach.join.${state}Title`)}
          text={t(`reach.join.${state}Message`)}
        />
      )}
      <Button
        variant="tonal"
        icon="message-outline"
        label={t('reach.messageName', { name })}
        busy={openThread.busy}
        onPress={() => openThread.run(request.fromId)}
      />
    </>
  );
}

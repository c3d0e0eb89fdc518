import { describeSubject } from '@nearhand/shared/reach';
import { useTranslation } from 'react-i18next';
import { navigationRef, openTab } from '../../navigation/navigation-ref';
import { showEmailStateToast } from '../../services/reach/request-toast';
import { showToast } from '../../services/toast';
import type { Live } from '../useLive';
import { useMember } from '../useMember';
import { useOnNewItem } from './useOnNewItem';
import { useRecentActivity } from './useRecentActivity';

/** Undefined while `data` is the device's cached copy. */
function getServerData<Value>({ data, savedAt }: Live<Value>): Value | undefined {
  return savedAt === undefined ? data : undefined;
}

function isThreadVisible(threadId: string): boolean {
  const route: { name: string; params?: object } | undefined = navigationRef.getCurrentRoute();
  if (route?.name === 'Messages') return true;
  return route?.params !== undefined && 'threadId' in route.params && route.params.threadId === threadId;
}

/** Shows a toast for each event that a closed app receives by push, and for the result of an e-mail retry. */
export function useActivityToasts(): void {
  const { t } = useTranslation();
  const member = useMember();
  const { threads, missedCalls, requests } = useRecentActivity();

  useOnNewItem(
    getServerData(threads),
    ({ id, lastMessageAt }) => `${id} ${lastMessageAt}`,
    ({ id: threadId, names, lastMessage }) => {
      if (!lastMessage || lastMessage.senderId === member.id || isThreadVisible(threadId)) return;
      showToast('info', names[lastMessage.senderId] ?? '', lastMessage.text, () =>
        navigationRef.navigate('Thread', { threadId }),
      );
    },
  );

  useOnNewItem(
    getServerData(missedCalls),
    ({ id }) => id,
    (call) =>
      showToast(
        'info',
        t('reach.notification.missed', { name: call.names[call.hostId] }),
        describeSubject(call, t),
        () => openTab('Calls'),
      ),
  );

  useOnNewItem(
    getServerData(requests)?.filter(({ toId }) => toId === member.id),
    ({ id }) => id,
    (request) =>
      showToast(
        'info',
        t('reach.notification.request', { name: request.fromName }),
        request.note || describeSubject(request, t),
        () => navigationRef.navigate('JoinRequest', { requestId: request.id }),
      ),
  );

  // `requestCall` reports the first attempt itself.
  useOnNewItem(
    getServerData(requests)?.filter(
      ({ fromId, emailAttempts, emailDueAt }) =>
        fromId === member.id && emailAttempts > 1 && emailDueAt === null,
    ),
    ({ id, emailState }) => `${id} ${emailState}`,
    ({ emailState }) => showEmailStateToast(emailState),
  );
}

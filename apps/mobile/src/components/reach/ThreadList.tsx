import { getOtherMemberId, type Thread } from '@nearhand/shared/reach';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { usePaged } from '../../hooks/usePaged';
import { createThreadsSource } from '../../services/reach/threads.api';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { RecordList } from '../common/RecordList';
import { Row } from '../common/Row';
import { PersonRow } from './PersonRow';
import { PushPrompt } from './PushPrompt';

interface ThreadListProps {
  empty: ReactNode;
  selectedThreadId?: string;
}

export function ThreadList({ empty, selectedThreadId }: ThreadListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const member = useMember();
  const today = formatDate(useNow());
  const threads = usePaged((limit) => createThreadsSource(member, limit));

  function renderThread(thread: Thread): ReactNode {
    const { lastMessage, lastMessageAt } = thread;
    if (!lastMessage || !lastMessageAt) return null;
    const unreadCount = thread.unread[member.id] ?? 0;
    const date = formatDate(lastMessageAt);
    return (
      <PersonRow
        name={thread.names[getOtherMemberId(thread, member.id)] ?? ''}
        trailing={
          <AppText variant="detail" tone={unreadCount > 0 ? 'primary' : 'secondary'}>
            {date === today ? formatTime(lastMessageAt) : date}
          </AppText>
        }
      >
        <Row>
          <AppText
            numberOfLines={1}
            bold={unreadCount > 0}
            tone={unreadCount > 0 ? 'default' : 'secondary'}
            style={styles.preview}
          >
            {lastMessage.senderId === member.id && t('reach.messages.ownPrefix')}
            {lastMessage.text}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
      </PersonRow>
    );
  }

  return (
    <RecordList
      list={threads}
      header={<PushPrompt />}
      selectedId={selectedThreadId}
      empty={empty}
      renderCard={renderThread}
      getItemTestID={() => 'thread-row'}
      onPress={({ id }) => navigation.navigate('Thread', { threadId: id })}
    />
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });

import { getDeliveryStatus } from '@nearhand/shared/reach';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useThreadMessages } from '../../hooks/reach/useThreadMessages';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import type { ListedMessage } from '../../services/reach/messages.api';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { MessageBubble } from './MessageBubble';

function isSameDay(firstTime: number, secondTime: number): boolean {
  return new Date(firstTime).toDateString() === new Date(secondTime).toDateString();
}

export function MessageList({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const member = useMember();
  const { messages, peerReceipt } = useThreadMessages(threadId);
  const items = messages.data ?? [];

  function renderMessage({ item, index }: ListRenderItemInfo<ListedMessage>): ReactElement {
    const isOwn = item.senderId === member.id;
    const status = item.pending ? 'sending' : getDeliveryStatus(item, peerReceipt);
    const previous = items[index + 1];
    return (
      <View style={styles.item}>
        {(!previous || !isSameDay(previous.sentAt, item.sentAt)) && (
          <AppText center variant="caption" tone="secondary">
            {isSameDay(item.sentAt, now) ? t('reach.messages.today') : formatDate(item.sentAt)}
          </AppText>
        )}
        <MessageBubble message={item} isOwn={isOwn} status={isOwn ? status : undefined} />
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AsyncContent live={messages}>
          {() => (
            <EmptyState
              icon="message-outline"
              title={t('reach.messages.emptyThreadTitle')}
              message={t('reach.messages.emptyThreadMessage')}
            />
          )}
        </AsyncContent>
      </ScrollView>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      testID="message-list"
      data={items}
      renderItem={renderMessage}
      initialNumToRender={14}
      keyboardShouldPersistTaps="handled"
      onEndReached={messages.loadMore}
      onEndReachedThreshold={0.3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  item: { gap: spacing.sm, paddingTop: spacing.sm },
});

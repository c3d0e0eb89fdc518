import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCallChat } from '../../hooks/calls/useCallChat';
import { useMember } from '../../hooks/useMember';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { MessageBubble } from '../reach/MessageBubble';
import { MessageComposer } from '../reach/MessageComposer';

/** The call's messages, oldest first. */
export function ChatTranscript({ callId, emptyText }: { callId: string; emptyText: string }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { messages } = useCallChat(callId);
  return (
    <AsyncContent inline live={messages} skeletonCards={1}>
      {(newestFirst) => (
        <View testID="chat-transcript" style={styles.transcript}>
          {newestFirst.length === 0 && <AppText tone="secondary">{emptyText}</AppText>}
          {messages.loadMore && (
            <Button variant="text" label={t('calls.chat.showEarlier')} onPress={messages.loadMore} />
          )}
          {[...newestFirst].reverse().map((message) => (
            <MessageBubble
              key={message.id}
              message={message}
              isOwn={message.senderId === member.id}
              showSender
              status={message.pending ? 'sending' : undefined}
            />
          ))}
        </View>
      )}
    </AsyncContent>
  );
}

export function CallChat({ callId }: { callId: string }): ReactNode {
  const { t } = useTranslation();
  const { messages, sendChatMessage } = useCallChat(callId);
  const scrollView = useRef<ScrollView>(null);
  const scrolledToId = useRef<string>(undefined);

  /** Scrolls for a new message, but not when earlier ones are loaded. */
  function scrollToLatest(): void {
    const latestId = messages.data?.[0]?.id;
    if (latestId !== scrolledToId.current) scrollView.current?.scrollToEnd({ animated: false });
    scrolledToId.current = latestId;
  }

  return (
    <View testID="call-chat-panel" style={styles.chat}>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
        onContentSizeChange={scrollToLatest}
      >
        <ChatTranscript callId={callId} emptyText={t('calls.chat.empty')} />
      </ScrollView>
      <MessageComposer draftKey={`call-${callId}`} onSend={sendChatMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the composer span the padding of the panel or sheet.
  chat: { flexGrow: 1, flexShrink: 1, height: 356, marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  messages: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  transcript: { gap: spacing.sm },
});

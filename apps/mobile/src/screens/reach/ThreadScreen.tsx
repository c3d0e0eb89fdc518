import { EMPTY_SUBJECT, getOtherMemberId } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AsyncContent } from '../../components/common/AsyncContent';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { CallRequestSheet } from '../../components/reach/CallRequestSheet';
import { MessageComposer } from '../../components/reach/MessageComposer';
import { MessageList } from '../../components/reach/MessageList';
import { MessagesLayout } from '../../components/reach/MessagesLayout';
import { PersonRow } from '../../components/reach/PersonRow';
import { useDialer } from '../../hooks/reach/useDialer';
import { usePresence } from '../../hooks/reach/usePresence';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { useParams } from '../../navigation/useParams';
import { createColleagueSource } from '../../services/reach/contacts.api';
import { sendMessage } from '../../services/reach/messages.api';
import { createThreadSource } from '../../services/reach/threads.api';
import { makeStyles, spacing } from '../../theme';

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWideLayout();
  const { formatRelativeTime } = useFormatters();
  const member = useMember();
  const dialer = useDialer();
  const { threadId } = useParams<'Thread'>();
  const thread = useLive(createThreadSource(threadId));
  const peerId = thread.data ? getOtherMemberId(thread.data, member.id) : '';
  const peer = useLive(peerId ? createColleagueSource(peerId) : null).data;
  const peerPresence = usePresence(peerId ? [peerId] : []).get(peerId);
  const name = peer?.name ?? thread.data?.names[peerId] ?? t('common.tabs.messages');
  const isPeerRemoved = peer?.active === false;

  function getSubtitle(): string | undefined {
    if (!peerPresence || isPeerRemoved) return undefined;
    const { presence, lastSeen } = peerPresence;
    return presence === 'offline' && lastSeen
      ? t('reach.presence.lastSeen', { age: formatRelativeTime(lastSeen) })
      : t(`reach.presence.${presence}`);
  }

  const callButton = peerId !== '' && !isPeerRemoved && (
    <IconButton
      tonal
      testID="thread-call"
      icon="video-outline"
      label={t('reach.callName', { name })}
      onPress={() => dialer.dialById.run(peerId, EMPTY_SUBJECT)}
    />
  );
  const conversation = (
    <AsyncContent live={thread}>
      {() => (
        <>
          <MessageList key={threadId} threadId={threadId} />
          <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            {isPeerRemoved ? (
              <Notice tone="neutral" icon="account-off-outline" text={t('reach.errors.noSuchColleague')} />
            ) : (
              <MessageComposer
                draftKey={threadId}
                onSend={(text, messageId) => sendMessage(member, { threadId }, text, messageId)}
              />
            )}
          </View>
          <CallRequestSheet dialer={dialer} />
        </>
      )}
    </AsyncContent>
  );

  if (wide) {
    return (
      <MessagesLayout testID="thread-screen" selectedThreadId={threadId}>
        <Row style={styles.header}>
          <PersonRow name={name} details={[getSubtitle() ?? '']} />
          {callButton}
        </Row>
        {conversation}
      </MessagesLayout>
    );
  }
  return (
    <Screen testID="thread-screen" scroll={false} title={name} subtitle={getSubtitle()} actions={callButton}>
      {conversation}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footer: { backgroundColor: colors.surface },
}));

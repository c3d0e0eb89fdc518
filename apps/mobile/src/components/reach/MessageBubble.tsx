import type { ChatMessage, DeliveryStatus } from '@nearhand/shared/reach';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { makeStyles, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

interface MessageBubbleProps {
  message: Pick<ChatMessage, 'senderName' | 'text' | 'sentAt'>;
  isOwn: boolean;
  showSender?: boolean;
  status?: DeliveryStatus;
}

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  sending: 'clock-outline',
  sent: 'check',
  delivered: 'check-all',
  read: 'eye-check-outline',
};

export const MessageBubble = memo(function MessageBubble({
  message,
  isOwn,
  showSender,
  status,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const footerTone = isOwn ? 'onFill' : 'secondary';
  return (
    <View testID="message-bubble" style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      {showSender && !isOwn && (
        <AppText variant="label" tone="primary">
          {message.senderName}
        </AppText>
      )}
      <AppText selectable tone={isOwn ? 'onFill' : 'default'}>
        {message.text}
      </AppText>
      <Row gap="xs" style={styles.footer}>
        <AppText variant="caption" tone={footerTone}>
          {formatTime(message.sentAt)}
        </AppText>
        {status && (
          <>
            <Icon name={STATUS_ICONS[status]} size={14} tone={footerTone} />
            <AppText testID="message-status" variant="caption" tone={footerTone}>
              {t(`reach.messages.status.${status}`)}
            </AppText>
          </>
        )}
      </Row>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.lg,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: spacing.xs, backgroundColor: colors.primary.fill },
  received: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: { alignSelf: 'flex-end' },
}));

import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { useConnection } from '../../hooks/offline/useConnection';
import { useMessageDraft } from '../../hooks/reach/useMessageDraft';
import { generateId } from '../../services/ids';
import { showError } from '../../services/toast';
import { makeStyles, spacing, touchTarget, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

interface MessageComposerProps {
  /** Identifies the conversation whose draft is persisted. */
  draftKey: string;
  /** If the promise rejects, the text is restored to the draft. */
  onSend: (text: string, messageId: string) => Promise<unknown>;
}

export function MessageComposer(props: MessageComposerProps): ReactNode {
  return <DraftEditor key={props.draftKey} {...props} />;
}

function DraftEditor({ draftKey, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { online } = useConnection();
  const [draft, updateDraft] = useMessageDraft(draftKey);
  const { data: text } = messageTextSchema.safeParse(draft);
  const { length } = draft.trim();

  function sendDraft(): void {
    if (!text || !online) return;
    onSend(text, generateId()).catch((error: unknown) => {
      updateDraft((currentDraft) => [text, currentDraft].filter(Boolean).join('\n'));
      showError(error);
    });
    updateDraft(() => '');
  }

  /** In a browser, Enter sends and Shift+Enter inserts a line break. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as {
      key: string;
      shiftKey?: boolean;
      isComposing?: boolean;
    };
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <View style={styles.composer}>
      {!online && (
        <AppText testID="composer-offline" variant="detail" tone="warning">
          {t('reach.messages.offline')}
        </AppText>
      )}
      {length > MAX_MESSAGE_LENGTH && (
        <AppText role="alert" variant="detail" tone="error">
          {t('reach.errors.tooLong', { length, max: MAX_MESSAGE_LENGTH })}
        </AppText>
      )}
      <Row style={styles.inputRow}>
        <TextInput
          multiline
          testID="message-input"
          aria-label={t('reach.messages.input')}
          placeholder={t('reach.messages.input')}
          placeholderTextColor={colors.textSecondary}
          value={draft}
          onChangeText={(value) => updateDraft(() => value)}
          {...(Platform.OS === 'web' && { rows: 1, onKeyPress: handleKeyPress })}
          style={styles.input}
        />
        <IconButton
          testID="message-send"
          icon="send"
          color={colors.onFill}
          label={t('reach.messages.send')}
          disabled={!text || !online}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale, direction }) => ({
  composer: {
    gap: spacing.xs,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inputRow: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: touchTarget.normal,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: touchTarget.normal / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    color: colors.text,
    fontSize: 16 * textScale,
    textAlign: direction === 'rtl' ? 'right' : 'left',
    // A native multiline input grows with its content; a textarea needs this CSS property.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  sendButton: { backgroundColor: colors.primary.fill },
}));

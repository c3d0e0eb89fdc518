import { RUN_LIMITS } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpeak } from '../../hooks/hands-free/useNarration';
import { useDictation } from '../../hooks/hands-free/useVoiceInput';
import { CommandButton } from './CommandButton';
import { HeadsetBanner } from './HeadsetBanner';
import { HeadsetScreen } from './HeadsetScreen';
import { HeadsetTextField } from './HeadsetTextField';
import { PagedText } from './PagedText';

interface DictationPanelProps {
  title: string;
  prompt: string;
  initialText: string;
  submitLabel: string;
  /** Disables submission while the text is empty. */
  required?: boolean;
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

export function DictationPanel({
  title,
  prompt,
  initialText,
  submitLabel,
  required,
  onSubmit,
  onClose,
}: DictationPanelProps): ReactNode {
  const { t } = useTranslation();
  const speak = useSpeak();
  const [sentences, setSentences] = useState(initialText ? [initialText] : []);
  const text = sentences.join(' ');
  const isEmpty = text.trim() === '';
  const isTooLong = text.length > RUN_LIMITS.noteLength;
  useDictation((sentence) => setSentences((previous) => [...previous, sentence]));

  const commands = (
    <>
      <CommandButton label={t('handsFree.commands.cancel')} onPress={onClose} />
      <CommandButton
        label={t('handsFree.commands.deleteLast')}
        disabled={isEmpty}
        onPress={() => setSentences(sentences.slice(0, -1))}
      />
      <CommandButton label={t('handsFree.commands.repeat')} disabled={isEmpty} onPress={() => speak(text)} />
      <CommandButton
        label={submitLabel}
        disabled={isTooLong || (required && isEmpty)}
        onPress={() => onSubmit(text)}
      />
    </>
  );
  return (
    <HeadsetScreen testID="headset-dictation" title={title} commands={commands}>
      <HeadsetTextField
        label={t('handsFree.note.type')}
        value={text}
        onChangeText={(typedText) => setSentences([typedText])}
      />
      <PagedText title={prompt} body={isEmpty ? t('handsFree.note.hint', { command: submitLabel }) : text} />
      {isTooLong && (
        <HeadsetBanner icon="alert" text={t('handsFree.note.tooLong', { max: RUN_LIMITS.noteLength })} />
      )}
    </HeadsetScreen>
  );
}

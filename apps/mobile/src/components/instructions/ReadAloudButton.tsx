import { formatRange, type Step } from '@nearhand/shared/instructions';
import * as Speech from 'expo-speech';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast';
import { IconButton } from '../common/IconButton';

export function ReadAloudButton({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const range = formatRange(t, step.input);
  const text = [step.title, step.body, range && t('instructions.runner.expected', { range })]
    .filter(Boolean)
    .join('.\n');
  // The step's language can differ from the app's.
  const language = /[\u0600-\u06ff]/.test(step.title) ? 'ar' : undefined;

  useEffect(() => {
    if (!isSpeaking) return undefined;
    let isActive = true;
    // Android's text-to-speech rejects input above `maxSpeechInputLength`.
    Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
      language,
      onDone: () => setIsSpeaking(false),
      onError: () => {
        // Browsers report a cancelled utterance as an error.
        if (!isActive) return;
        setIsSpeaking(false);
        showToast('error', t('instructions.runner.noVoice'));
      },
    });
    return () => {
      isActive = false;
      void Speech.stop();
    };
  }, [isSpeaking, text, language, t]);

  return (
    <IconButton
      tonal
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={t(isSpeaking ? 'instructions.runner.stopReading' : 'instructions.runner.readAloud')}
      onPress={() => setIsSpeaking(!isSpeaking)}
    />
  );
}

import { isolateLeftToRight, parseTypedNumber } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { CommandButton } from './CommandButton';
import { HeadsetScreen } from './HeadsetScreen';
import { HeadsetText } from './HeadsetText';

const DIGITS = [...'1234567890'];
const MAX_LENGTH = 12;

interface KeypadPanelProps {
  title: string;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

/** Digit-by-digit entry, for RealWear, arrow keys and surroundings too loud for a whole number. */
export function KeypadPanel({ title, onSubmit, onClose }: KeypadPanelProps): ReactNode {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const [isNegative, setIsNegative] = useState(false);
  const text = isNegative ? `-${digits}` : digits;
  const parsed = parseTypedNumber(text);
  const appendCharacter = (character: string): void =>
    setDigits((previous) => (previous + character).slice(0, MAX_LENGTH));

  const commands = (
    <>
      <CommandButton label={t('handsFree.commands.cancel')} onPress={onClose} />
      <CommandButton label={t('handsFree.commands.minus')} onPress={() => setIsNegative(!isNegative)} />
      <CommandButton
        label={t('handsFree.commands.point')}
        disabled={digits.includes('.')}
        onPress={() => appendCharacter('.')}
      />
      <CommandButton
        label={t('handsFree.commands.deleteLast')}
        disabled={digits === ''}
        onPress={() => setDigits(digits.slice(0, -1))}
      />
      <CommandButton
        label={t('handsFree.commands.confirm')}
        disabled={!parsed.ok}
        onPress={() => parsed.ok && onSubmit(parsed.value)}
      />
    </>
  );
  return (
    <HeadsetScreen testID="headset-keypad" title={title} commands={commands}>
      <View style={styles.display}>
        <HeadsetText testID="keypad-value" variant="title" size={56} center>
          {text ? isolateLeftToRight(t, text) : '…'}
        </HeadsetText>
      </View>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <CommandButton
            key={digit}
            label={digit}
            onPress={() => appendCharacter(digit)}
            style={styles.key}
          />
        ))}
      </View>
    </HeadsetScreen>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, justifyContent: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: { flexBasis: '17%', minWidth: 0 },
});

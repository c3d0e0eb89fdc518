import { formatTypedNumber, parseTypedNumber } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEVICE_DECIMAL_MARK } from '../../../services/instructions/decimal-mark';
import type { FieldProps } from '../../common/Field';
import { TextField } from '../../common/TextField';
import { NUMBER_KEYBOARD_PROPS } from '../number-keyboard';

interface NumberFieldProps extends FieldProps {
  value: number | null;
  /** Receives null while the text is empty or not a number. */
  onChange: (value: number | null) => void;
  testID?: string;
}

function parseNumberOrNull(text: string): number | null {
  const result = parseTypedNumber(text, DEVICE_DECIMAL_MARK);
  return result.ok ? result.value : null;
}

export function NumberField({ value, onChange, ...field }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null ? '' : formatTypedNumber(value, DEVICE_DECIMAL_MARK);
  // The typed text is stale once undo or a merge has changed `value`.
  const text = parseNumberOrNull(typedText) === value ? typedText : formattedValue;

  function getError(): string | undefined {
    const result = parseTypedNumber(text, DEVICE_DECIMAL_MARK);
    if (result.ok || result.reason === 'empty') return undefined;
    return t(
      result.reason === 'ambiguous'
        ? 'instructions.runner.missing.clearNumber'
        : 'instructions.editor.notANumber',
    );
  }

  function handleChangeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseNumberOrNull(nextText));
  }

  return (
    <TextField
      {...NUMBER_KEYBOARD_PROPS}
      {...field}
      error={getError()}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}

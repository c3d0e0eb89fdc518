import type { RangeSide } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { makeStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { NUMBER_KEYBOARD_PROPS } from './number-keyboard';

interface NumberAnswerInputProps {
  text: string;
  unit: string | null;
  range: RangeSide | null;
  onChangeText: (text: string) => void;
}

export function NumberAnswerInput({ text, unit, range, onChangeText }: NumberAnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const rangeColors = range && (range === 'within' ? colors.success : colors.warning);
  return (
    <Row
      style={[
        styles.box,
        rangeColors && { borderColor: rangeColors.text, backgroundColor: rangeColors.tint },
      ]}
    >
      <TextInput
        {...NUMBER_KEYBOARD_PROPS}
        testID="answer-number"
        aria-label={unit ? t('instructions.runner.valueIn', { unit }) : t('instructions.runner.value')}
        placeholder={t('instructions.runner.value')}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, !text && styles.placeholder]}
      />
      {unit ? (
        <AppText bold size={18} tone="secondary">
          {unit}
        </AppText>
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, textScale, direction }) => ({
  box: { paddingEnd: spacing.md, borderWidth: 2, borderRadius: radius.input, borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontSize: 30 * textScale,
    fontWeight: '700',
    textAlign: direction === 'rtl' ? 'right' : 'left',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  placeholder: { fontSize: 20 * textScale, fontWeight: '400' },
}));

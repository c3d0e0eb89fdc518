import { formatLimitExceeded, formatRange, isNumericInput } from '@nearhand/shared/instructions';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RunControls } from '../../hooks/instructions/useRunControls';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { NumberAnswerInput } from './NumberAnswerInput';

/** The yes/no or number input of the current step. `children` render below a number input. */
export function StepAnswer({ controls, children }: PropsWithChildren<{ controls: RunControls }>): ReactNode {
  const { t } = useTranslation();
  const { step, entry, validation, updateEntry } = controls;

  if (step.input.kind === 'yesno') {
    return (
      <Row role="radiogroup" aria-label={step.title}>
        {[true, false].map((choice) => (
          <Button
            key={String(choice)}
            large
            testID={choice ? 'answer-yes' : 'answer-no'}
            role="radio"
            aria-checked={entry.choice === choice}
            variant={entry.choice === choice ? 'filled' : 'tonal'}
            icon={choice ? 'check' : 'close'}
            label={t(choice ? 'instructions.answer.yes' : 'instructions.answer.no')}
            onPress={() => updateEntry({ choice })}
            style={styles.choice}
          />
        ))}
      </Row>
    );
  }
  if (!isNumericInput(step.input.kind)) return null;

  const range = formatRange(t, step.input);
  const limitExceeded = formatLimitExceeded(t, step.input, validation.range);
  return (
    <>
      {range && <Notice text={t('instructions.runner.expected', { range })} />}
      <NumberAnswerInput
        text={entry.text}
        unit={step.input.unit}
        range={validation.range}
        onChangeText={(text) => updateEntry({ text, sensor: null })}
      />
      {children}
      {limitExceeded && (
        <Row testID="range-warning" role="alert">
          <Icon name="alert" tone="warning" />
          <AppText bold tone="warning" style={styles.warning}>
            {limitExceeded} {t('instructions.runner.missing.note')}
          </AppText>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1, minHeight: 72 }, warning: { flex: 1 } });

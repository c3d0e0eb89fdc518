import { RUN_LIMITS } from '@nearhand/shared/instructions';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RunControls } from '../../hooks/instructions/useRunControls';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';
import { ReadAloudButton } from './ReadAloudButton';
import { SensorReadings } from './SensorReadings';
import { StepAnswer } from './StepAnswer';
import { StepMediaView } from './StepMediaView';
import { StepSourceRow } from './StepSourceRow';

/** The current step with its input and note. `children` render between the media and the input. */
export function StepCard({ controls, children }: PropsWithChildren<{ controls: RunControls }>): ReactNode {
  const { t } = useTranslation();
  const { step, entry, validation, updateEntry } = controls;
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const isNoteRequired = validation.range === 'above' || validation.range === 'below';

  return (
    <Card style={styles.card}>
      <Row spaceBetween>
        <AppText testID="step-number" variant="label" tone="secondary" style={styles.number}>
          {t('instructions.stepNumber', { step: step.order })}
        </AppText>
        <ReadAloudButton step={step} />
      </Row>
      <AppText testID="step-title" variant="step" role="heading">
        {step.title}
      </AppText>
      {step.body ? (
        <AppText testID="step-body" size={17}>
          {step.body}
        </AppText>
      ) : null}
      <StepMediaView step={step} />
      {step.source && <StepSourceRow source={step.source} />}
      {children}
      <StepAnswer controls={controls}>
        <SensorReadings controls={controls} />
      </StepAnswer>
      {isNoteOpen || isNoteRequired || entry.note ? (
        <TextField
          multiline
          testID="answer-note"
          autoFocus={isNoteOpen}
          label={t('instructions.record.note')}
          maxLength={RUN_LIMITS.noteLength}
          value={entry.note}
          onFocus={() => setIsNoteOpen(true)}
          onChangeText={(note) => updateEntry({ note })}
        />
      ) : (
        <Button
          variant="text"
          icon="note-edit-outline"
          label={t('instructions.runner.addNote')}
          onPress={() => setIsNoteOpen(true)}
          style={styles.addNote}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  number: { textTransform: 'uppercase' },
  addNote: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.sm },
});

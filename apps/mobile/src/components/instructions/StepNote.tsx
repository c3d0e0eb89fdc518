import { RUN_LIMITS } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RunControls } from '../../hooks/instructions/useRunControls';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

/** The note field. It is collapsed to a button until it is opened or an out-of-range value requires it. */
export function StepNote({
  controls: { entry, validation, updateEntry },
}: {
  controls: RunControls;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isRequired = validation.range === 'above' || validation.range === 'below';

  if (!isOpen && !isRequired && !entry.note) {
    return (
      <Button
        variant="text"
        icon="note-edit-outline"
        label={t('instructions.runner.addNote')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
    );
  }
  return (
    <TextField
      multiline
      testID="answer-note"
      autoFocus={isOpen}
      label={t('instructions.record.note')}
      maxLength={RUN_LIMITS.noteLength}
      value={entry.note}
      onFocus={() => setIsOpen(true)}
      onChangeText={(note) => updateEntry({ note })}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.sm },
});

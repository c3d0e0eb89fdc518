import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { Select } from '../../common/Select';

interface StepToolbarProps {
  stepId: string;
  index: number;
  stepCount: number;
  actions: StepActions;
}

export const StepToolbar = memo(function StepToolbar({
  stepId,
  index,
  stepCount,
  actions,
}: StepToolbarProps): ReactNode {
  const { t } = useTranslation();
  const positionLabel = t('instructions.editor.position');
  const positions = Array.from({ length: stepCount }, (_, value) => ({
    value,
    label: `${positionLabel} ${value + 1}`,
  }));
  return (
    <Row gap="xs">
      <Select
        hideLabel
        testID="step-position"
        label={t('instructions.editor.moveStep')}
        options={positions}
        value={index}
        onChange={(toIndex) => actions.moveStep(index, toIndex)}
        style={styles.position}
      />
      <IconButton
        testID="duplicate-step"
        icon="content-copy"
        label={t('instructions.editor.duplicateStep')}
        onPress={() => actions.duplicateStep(stepId)}
      />
      <IconButton
        testID="delete-step"
        icon="delete-outline"
        tone="error"
        label={t('instructions.editor.deleteStep')}
        onPress={() => actions.removeStep(stepId)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ position: { flexBasis: 200, flexShrink: 1, marginEnd: 'auto' } });

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { makeStyles } from '../../../theme';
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
  const styles = useStyles();
  const positionLabel = t('instructions.editor.position');
  const positions = Array.from({ length: stepCount }, (_, value) => ({
    value,
    label: `${positionLabel} ${value + 1}`,
  }));
  return (
    <Row gap="xs" style={styles.toolbar}>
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

const useStyles = makeStyles(({ textScale }) => ({
  toolbar: { flexGrow: 1, flexShrink: 1 },
  position: { width: 140 * textScale, flexShrink: 1, marginEnd: 'auto' },
}));

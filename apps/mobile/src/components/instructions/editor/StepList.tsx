import { isBlockingFinding, type Finding, type Step } from '@nearhand/shared/instructions';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useFixedRowList } from '../../../hooks/instructions/useFixedRowList';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { spacing, useTheme } from '../../../theme';
import { Button } from '../../common/Button';
import { StepListRow, type StepDragHandlers } from './StepListRow';

interface StepListProps {
  steps: readonly Step[];
  findings: readonly Finding[];
  selectedIndex: number;
  actions: StepActions;
  onSelect: (stepId: string) => void;
}

export const StepList = memo(function StepList({
  steps,
  findings,
  selectedIndex,
  actions,
  onSelect,
}: StepListProps): ReactNode {
  const { t } = useTranslation();
  const rowHeight = 44 + 20 * useTheme().textScale;
  const listProps = useFixedRowList<Step>(rowHeight, selectedIndex);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const [dropIndex, setDropIndex] = useState<number | null>(null);

  const dragHandlers = useMemo((): StepDragHandlers => {
    const getDropIndex = (index: number, offsetY: number): number =>
      Math.min(steps.length - 1, Math.max(0, index + Math.round(offsetY / rowHeight)));
    return {
      onDragMove(index, offsetY): void {
        setDraggedIndex(index);
        setDropIndex(getDropIndex(index, offsetY));
      },
      onDrop(index, offsetY): void {
        const toIndex = getDropIndex(index, offsetY);
        if (toIndex !== index) actions.moveStep(index, toIndex);
      },
      onDragEnd: () => setDraggedIndex(null),
    };
  }, [actions, rowHeight, steps.length]);

  function getSeverity(stepId: string): 'error' | 'warning' | undefined {
    const stepFindings = findings.filter((finding) => finding.stepId === stepId);
    if (stepFindings.length === 0) return undefined;
    return stepFindings.some(isBlockingFinding) ? 'error' : 'warning';
  }

  function getDropEdge(index: number): 'top' | 'bottom' | null {
    if (draggedIndex === null || index !== dropIndex || index === draggedIndex) return null;
    return index < draggedIndex ? 'top' : 'bottom';
  }

  return (
    <GestureHandlerRootView>
      <FlatList
        {...listProps}
        testID="step-list"
        data={steps}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item: step, index }) => (
          <StepListRow
            stepId={step.id}
            index={index}
            title={step.title}
            height={rowHeight}
            hasBranches={step.branches.length > 0}
            severity={getSeverity(step.id)}
            isSelected={index === selectedIndex}
            isDragged={index === draggedIndex}
            dropEdge={getDropEdge(index)}
            dragHandlers={dragHandlers}
            onSelect={onSelect}
          />
        )}
      />
      <Button
        testID="add-step"
        variant="tonal"
        icon="plus"
        label={t('instructions.editor.addStep')}
        onPress={actions.addStep}
        style={styles.addButton}
      />
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ list: { flexGrow: 0 }, addButton: { marginTop: spacing.xs } });

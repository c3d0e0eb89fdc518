import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { makeStyles, radius, spacing, touchTarget } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

export interface StepDragHandlers {
  onDragMove: (index: number, offsetY: number) => void;
  onDrop: (index: number, offsetY: number) => void;
  onDragEnd: () => void;
}

interface StepListRowProps {
  stepId: string;
  index: number;
  title: string;
  height: number;
  hasBranches: boolean;
  severity: 'error' | 'warning' | undefined;
  isSelected: boolean;
  isDragged: boolean;
  /** The edge of this row at which the dragged step would be inserted. */
  dropEdge: 'top' | 'bottom' | null;
  dragHandlers: StepDragHandlers;
  onSelect: (stepId: string) => void;
}

export const StepListRow = memo(function StepListRow({
  stepId,
  index,
  title,
  height,
  hasBranches,
  severity,
  isSelected,
  isDragged,
  dropEdge,
  dragHandlers,
  onSelect,
}: StepListRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // Activates before the list's scroll gesture, which has a larger threshold.
        .minDistance(1)
        .onUpdate(({ translationY }) => dragHandlers.onDragMove(index, translationY))
        .onEnd(({ translationY }, isCompleted) => isCompleted && dragHandlers.onDrop(index, translationY))
        .onFinalize(() => dragHandlers.onDragEnd()),
    [dragHandlers, index],
  );
  const displayTitle = title.trim() || t('instructions.untitledStep');
  const accessibilityLabel = [
    index + 1,
    displayTitle,
    severity && t(`instructions.editor.severity.${severity}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={{ height }}>
      <View style={[styles.card, isSelected && styles.selected, isDragged && styles.dragged]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} testID={`drag-step-${index + 1}`} style={styles.handle}>
            <Icon name="drag-vertical" tone="secondary" />
          </View>
        </GestureDetector>
        <Touchable
          testID={`step-row-${index + 1}`}
          aria-label={accessibilityLabel}
          onPress={() => onSelect(stepId)}
          style={styles.content}
        >
          <AppText bold>{index + 1}</AppText>
          <AppText numberOfLines={1} tone={title.trim() ? 'default' : 'secondary'} style={styles.title}>
            {displayTitle}
          </AppText>
          {hasBranches && <Icon name="source-branch" size={20} tone="primary" />}
          {severity && (
            <Icon name={severity === 'error' ? 'alert-circle' : 'alert'} size={20} tone={severity} />
          )}
        </Touchable>
      </View>
      {dropEdge && <View style={[styles.dropIndicator, { [dropEdge]: 0 }]} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, name }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    marginVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: name === 'highContrast' ? colors.border : colors.surface,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  selected: {
    borderColor: colors.primary.text,
    backgroundColor: name === 'highContrast' ? colors.primary.tint : colors.surface,
  },
  dragged: { opacity: 0.5 },
  handle: { width: touchTarget.normal, alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.md },
  title: { flex: 1 },
  dropIndicator: { position: 'absolute', start: 0, end: 0, height: 3, backgroundColor: colors.accent },
}));

import { buildJumpPaths, computeFlowLayout, summarizeCondition } from '@nearhand/shared/instruction-editing';
import { formatStepLabel, joinLabels, type Step } from '@nearhand/shared/instructions';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useFixedRowList } from '../../../hooks/instructions/useFixedRowList';
import { useTheme } from '../../../theme';
import { Card } from '../../common/Card';
import { FLOW_ARROW_HEIGHT, FlowRow } from './FlowRow';

interface FlowChartProps {
  steps: readonly Step[];
  selectedIndex: number;
  onSelect: (stepId: string) => void;
}

/** A virtualised flow chart: each row draws its own slice of the jump lines, so 500 steps need no large canvas. */
export const FlowChart = memo(function FlowChart({
  steps,
  selectedIndex,
  onSelect,
}: FlowChartProps): ReactNode {
  const { t } = useTranslation();
  const nodeHeight = Math.round(14 + 36 * useTheme().textScale * useWindowDimensions().fontScale);
  const rowHeight = nodeHeight + FLOW_ARROW_HEIGHT;
  const listProps = useFixedRowList<Step | null>(rowHeight, selectedIndex);
  const flow = useMemo(() => computeFlowLayout(steps), [steps]);
  const finishLabel = t('instructions.runner.finish');

  function describeJumps(index: number): string {
    const labels = flow.jumps
      .filter((jump) => jump.from === index)
      .map(({ condition, to }) =>
        t('instructions.rule.jump', {
          condition: condition === null ? '' : summarizeCondition(t, condition),
          target: to === steps.length ? finishLabel : to + 1,
        }).trim(),
      );
    return joinLabels(...labels);
  }

  return (
    <Card testID="flow-chart" title={t('instructions.editor.flow')} style={styles.card}>
      <FlatList
        {...listProps}
        data={[...steps, null]}
        keyExtractor={(step) => step?.id ?? ''}
        renderItem={({ item: step, index }) => (
          <FlowRow
            {...buildJumpPaths(flow, index, { nodeHeight, rowHeight })}
            stepId={step?.id ?? null}
            label={step ? formatStepLabel(t, step) : finishLabel}
            jumpLabel={describeJumps(index)}
            nodeHeight={nodeHeight}
            fallsThrough={flow.fallsThrough[index] ?? false}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        )}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flex: 1 } });

import {
  parseClauses,
  serializeClauses,
  suggestClause,
  type Clause,
} from '@nearhand/shared/instruction-editing';
import {
  canBranch,
  formatStepLabel,
  INSTRUCTION_LIMITS,
  type Branch,
  type Step,
} from '@nearhand/shared/instructions';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { makeStyles, radius, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { OverflowMenu } from '../../common/OverflowMenu';
import { Row } from '../../common/Row';
import { Select } from '../../common/Select';
import { ClauseEditor } from './ClauseEditor';

interface RulesEditorProps extends Pick<Step, 'input' | 'branches' | 'defaultNext'> {
  stepId: string;
  targetSteps: readonly Step[];
  actions: StepActions;
}

/** Returns a copy of `items` with the item at `index` replaced by `replacements`. */
function replaceItem<Item>(items: readonly Item[], index: number, ...replacements: Item[]): Item[] {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + 1)];
}

export const RulesEditor = memo(function RulesEditor({
  stepId,
  input,
  branches,
  defaultNext,
  targetSteps,
  actions,
}: RulesEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const targetOptions = [
    ...targetSteps.map((step) => ({ value: step.id, label: formatStepLabel(t, step) })),
    { value: null, label: t('instructions.runner.finish') },
  ];

  function setBranches(nextBranches: Branch[], field?: string): void {
    actions.updateStep(stepId, () => ({ branches: nextBranches }), field);
  }

  function addBranch(): void {
    const condition = serializeClauses([suggestClause(input, branches.length)]);
    setBranches([...branches, { condition, gotoStepId: defaultNext }]);
  }

  function renderTarget(
    testID: string,
    label: string,
    targetId: string | null,
    onChange: (id: string | null) => void,
  ): ReactNode {
    const isMissing = !targetOptions.some(({ value }) => value === targetId);
    return (
      <>
        <AppText>{label}</AppText>
        <Select
          hideLabel
          testID={testID}
          label={label}
          options={targetOptions}
          value={targetId}
          error={isMissing ? t('instructions.rule.chooseTarget') : undefined}
          onChange={onChange}
          style={styles.target}
        />
      </>
    );
  }

  function renderBranch(branch: Branch, branchIndex: number): ReactNode {
    const clauses = parseClauses(branch.condition);
    const otherBranches = replaceItem(branches, branchIndex);
    const setClauses = (nextClauses: Clause[], field?: string): void =>
      setBranches(
        replaceItem(branches, branchIndex, { ...branch, condition: serializeClauses(nextClauses) }),
        field,
      );

    return (
      <View key={branchIndex} testID="rule" style={styles.rule}>
        {clauses.map((clause, index) => (
          <ClauseEditor
            key={index}
            clause={clause}
            isFirst={index === 0}
            onChange={(changes) =>
              setClauses(
                replaceItem(clauses, index, { ...clause, ...changes }),
                `clause.${branchIndex}.${index}`,
              )
            }
            onRemove={() => setClauses(replaceItem(clauses, index))}
          />
        ))}
        <Row wrap>
          {renderTarget('rule-target', t('instructions.rule.goTo'), branch.gotoStepId, (gotoStepId) =>
            setBranches(replaceItem(branches, branchIndex, { ...branch, gotoStepId })),
          )}
          <OverflowMenu
            testID="rule-menu"
            title={t('instructions.rule.number', { rule: branchIndex + 1 })}
            items={[
              input.kind !== 'yesno' &&
                clauses.length < INSTRUCTION_LIMITS.comparisonsPerRule && {
                  icon: 'plus',
                  label: t('instructions.rule.addClause'),
                  onPress: () => setClauses([...clauses, suggestClause(input, clauses.length)]),
                },
              branchIndex > 0 && {
                icon: 'arrow-collapse-up',
                label: t('instructions.rule.checkFirst'),
                onPress: () => setBranches([branch, ...otherBranches]),
              },
              {
                icon: 'delete-outline',
                tone: 'error',
                label: t('instructions.rule.remove'),
                onPress: () => setBranches(otherBranches),
              },
            ]}
          />
        </Row>
      </View>
    );
  }

  return (
    <>
      <AppText variant="title">{t('instructions.rule.title')}</AppText>
      {branches.length > 1 && (
        <AppText variant="detail" tone="secondary">
          {t('instructions.rule.firstWins')}
        </AppText>
      )}
      {branches.map(renderBranch)}
      <Row wrap>
        {renderTarget(
          'default-target',
          t(branches.length > 0 ? 'instructions.rule.otherwise' : 'instructions.rule.always'),
          defaultNext,
          (targetId) => actions.updateStep(stepId, () => ({ defaultNext: targetId })),
        )}
        {canBranch(input.kind) && branches.length < INSTRUCTION_LIMITS.rulesPerStep && (
          <Button
            testID="add-rule"
            variant="tonal"
            icon="plus"
            label={t('instructions.rule.add')}
            onPress={addBranch}
          />
        )}
      </Row>
    </>
  );
});

const useStyles = makeStyles(({ colors, textScale }) => ({
  rule: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  target: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale, minWidth: 0 },
}));

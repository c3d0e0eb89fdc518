import { summarizeCondition } from '@nearhand/shared/instruction-editing';
import { formatRange } from '@nearhand/shared/instructions';
import type { IllustratedStep } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKnowledgeLabels } from '../../hooks/knowledge/useKnowledgeLabels';
import { useOpenKnowledge } from '../../hooks/knowledge/useOpenKnowledge';
import { makeStyles, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { Thumbnail } from './Thumbnail';

interface SuggestedStepRowProps {
  itemId: string;
  step: IllustratedStep;
  stepNumber: number;
  /** Whether the step's still is a whole page. */
  hasPageStill: boolean;
}

export function SuggestedStepRow({
  itemId,
  step,
  stepNumber,
  hasPageStill,
}: SuggestedStepRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeLocation } = useKnowledgeLabels();
  const openKnowledge = useOpenKnowledge();
  const { input } = step;
  const location = describeLocation(step);
  return (
    <View testID="suggested-step" style={styles.step}>
      <View style={styles.text}>
        <AppText variant="title">{`${stepNumber}. ${step.title}`}</AppText>
        {step.body ? <AppText tone="secondary">{step.body}</AppText> : null}
        <Row wrap gap="xs">
          {input.kind !== 'none' && (
            <Badge
              tone="primary"
              label={[t(`knowledge.suggestions.inputs.${input.kind}`), formatRange(t, input) ?? input.unit]
                .filter(Boolean)
                .join(' · ')}
            />
          )}
          {step.branches.map(({ condition, goto }, index) => (
            <Badge
              key={index}
              tone="warning"
              icon="source-branch"
              label={t(goto === null ? 'knowledge.suggestions.branchToEnd' : 'knowledge.suggestions.branch', {
                condition: summarizeCondition(t, condition),
                goto,
              })}
            />
          ))}
        </Row>
      </View>
      <Touchable
        aria-label={t('knowledge.suggestions.openSource', { location })}
        onPress={() => openKnowledge(itemId, step)}
        style={styles.source}
      >
        <Thumbnail storageKey={step.stillKey} kind={hasPageStill ? 'doc' : 'image'} />
        <AppText variant="label" tone="primary" center>
          {location}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1, gap: spacing.xs },
  source: { alignItems: 'center', gap: spacing.xs },
}));

import {
  formatAnswer,
  describeAnswerContext,
  formatStepLabel,
  type Visit,
} from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';

export function AnswerDetails({ visit: { step, answer } }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <View testID="run-answer" style={styles.details}>
      <AppText variant="label" tone="secondary">
        {formatStepLabel(t, step)}
      </AppText>
      <Row wrap>
        <AppText
          bold
          size={18}
          tone={answer.outOfRange ? 'warning' : 'default'}
          style={answer.superseded && styles.superseded}
        >
          {formatAnswer(t, step.input, answer)}
        </AppText>
        {answer.outOfRange && <Badge tone="warning" label={t('instructions.record.outOfRange')} />}
        {answer.superseded && <Badge label={t('instructions.record.superseded')} />}
      </Row>
      {answer.note ? <AppText>{answer.note}</AppText> : null}
      <AppText variant="detail" tone="secondary">
        {describeAnswerContext(t, { step, answer }, formatTime)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  superseded: { textDecorationLine: 'line-through' },
});

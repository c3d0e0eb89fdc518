import { getVisitKey } from '@nearhand/shared/instructions';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RunControls } from '../../hooks/instructions/useRunControls';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { KnowledgeLinkButton } from '../knowledge/KnowledgeLinkButton';
import { ReadAloudButton } from './ReadAloudButton';
import { SensorReadings } from './SensorReadings';
import { StepAnswer } from './StepAnswer';
import { StepMediaView } from './StepMediaView';
import { StepNote } from './StepNote';

/** The current step with its input and note. `children` render between the media and the input. */
export function StepCard({ controls, children }: PropsWithChildren<{ controls: RunControls }>): ReactNode {
  const { t } = useTranslation();
  const { run, step } = controls;
  // Keys the children that hold local state, so a step change resets them.
  const visitKey = getVisitKey(run);

  return (
    <Card style={styles.card}>
      <Row spaceBetween>
        <AppText testID="step-number" variant="label" tone="secondary" style={styles.number}>
          {t('instructions.stepNumber', { step: step.order })}
        </AppText>
        <ReadAloudButton key={visitKey} step={step} />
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
      {step.source && <KnowledgeLinkButton link={step.source} />}
      {children}
      <StepAnswer controls={controls}>
        <SensorReadings controls={controls} />
      </StepAnswer>
      <StepNote key={visitKey} controls={controls} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  number: { textTransform: 'uppercase' },
});

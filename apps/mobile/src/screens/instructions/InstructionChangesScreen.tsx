import { describeStepField, diffSteps, type StepChange } from '@nearhand/shared/instruction-editing';
import { describeScope, formatStepLabel, type InstructionContent } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Field } from '../../components/common/Field';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { useContentPadding } from '../../components/common/useContentPadding';
import { StepSummary } from '../../components/instructions/StepSummary';
import { useVersionContent } from '../../hooks/instructions/useVersionContent';
import { useParams } from '../../navigation/useParams';
import { spacing } from '../../theme';

interface Comparison {
  previous: InstructionContent;
  current: InstructionContent;
}

const CHANGE_TONES = { added: 'success', removed: 'error', changed: 'primary' } as const;

function FieldChange({ label, before, after }: { label: string; before: string; after: string }): ReactNode {
  const { t } = useTranslation();
  const emptyLabel = t('instructions.inputKind.none');
  return (
    <Field label={label}>
      <Notice tone="neutral" title={t('instructions.changes.before')} text={before || emptyLabel} />
      <Notice
        tone="success"
        title={t(before === after ? 'instructions.changes.replaced' : 'instructions.changes.after')}
        text={after || emptyLabel}
      />
    </Field>
  );
}

function StepChangeCard({ change, previous, current }: Comparison & { change: StepChange }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="step-change">
      {previous.steps.length > 0 && (
        <Row wrap>
          <Badge tone={CHANGE_TONES[change.kind]} label={t(`instructions.changes.${change.kind}`)} />
          {change.kind === 'changed' && change.moved && (
            <Badge label={t('instructions.changes.moved', { step: change.before.order })} />
          )}
        </Row>
      )}
      {change.kind === 'changed' ? (
        <>
          <AppText variant="title">{formatStepLabel(t, change.step)}</AppText>
          {change.fields.map((field) => (
            <FieldChange
              key={field}
              label={t(`instructions.field.${field}`)}
              before={describeStepField(t, change.before, field, previous.steps)}
              after={describeStepField(t, change.step, field, current.steps)}
            />
          ))}
        </>
      ) : (
        <StepSummary step={change.step} steps={change.kind === 'added' ? current.steps : previous.steps} />
      )}
    </Card>
  );
}

function ChangeList({ previous, current }: Comparison): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const detailChanges = [
    { label: t('instructions.details.name'), before: previous.details.title, after: current.details.title },
    {
      label: t('instructions.details.scope'),
      before: describeScope(t, previous.details),
      after: describeScope(t, current.details),
    },
  ].filter(({ before, after }) => before !== after);

  return (
    <FlatList
      tabIndex={0}
      data={diffSteps(previous.steps, current.steps)}
      keyExtractor={({ step }) => step.id}
      contentContainerStyle={[styles.list, contentPadding]}
      ListHeaderComponent={
        detailChanges.length > 0 ? (
          <Card>
            {detailChanges.map((change) => (
              <FieldChange key={change.label} {...change} />
            ))}
          </Card>
        ) : null
      }
      ListEmptyComponent={
        <AppText center tone="secondary">
          {t('instructions.changes.none')}
        </AppText>
      }
      renderItem={({ item }) => <StepChangeCard change={item} previous={previous} current={current} />}
    />
  );
}

export function InstructionChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { instructionId, version } = useParams<'InstructionChanges'>();
  const isFirstVersion = version === 1;
  const currentContent = useVersionContent({ instructionId, version });
  const previousContent = useVersionContent(isFirstVersion ? null : { instructionId, version: version - 1 });

  return (
    <Screen
      testID="instruction-changes"
      scroll={false}
      maxWidth={820}
      title={currentContent.data?.details.title ?? t('instructions.changes.title')}
      subtitle={
        isFirstVersion
          ? t('instructions.version', { version })
          : t('instructions.changes.subtitle', { from: version - 1, to: version })
      }
      actions={
        <Button
          variant="text"
          icon="play"
          label={t('instructions.preview.title')}
          onPress={() => navigation.navigate('InstructionPreview', { instructionId, version })}
        />
      }
    >
      <AsyncContent live={currentContent}>
        {(current) =>
          isFirstVersion ? (
            <ChangeList previous={{ ...current, steps: [] }} current={current} />
          ) : (
            <AsyncContent live={previousContent}>
              {(previous) => <ChangeList previous={previous} current={current} />}
            </AsyncContent>
          )
        }
      </AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });

import { translateMessage } from '@nearhand/shared/i18n';
import { describeStepField, describeTransitions } from '@nearhand/shared/instruction-editing';
import type { ImportError, ImportResult } from '@nearhand/shared/instruction-import';
import { formatStepLabel, type Step } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Notice } from '../common/Notice';
import { RecordList } from '../common/RecordList';
import { Row } from '../common/Row';
import type { Column } from '../common/Table';
import { StepSummary } from './StepSummary';

/** Lists every error by row number, followed by the steps as they were read. */
export function ImportPreview({
  result: { steps, rows, errors },
  onRetry,
}: {
  result: ImportResult;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const errorRows = new Set(errors.map(({ row }) => row));

  function formatError({ row, messageKey, values }: ImportError): string {
    const message = translateMessage(t, messageKey, values);
    return row === null ? message : `${t('instructions.import.row')} ${row}: ${message}`;
  }

  function renderRowBadge(step: Step): ReactNode {
    const rowNumbers = rows[step.order - 1] ?? [];
    const hasError = rowNumbers.some((row) => errorRows.has(row));
    return (
      <Badge
        tone={hasError ? 'error' : 'neutral'}
        icon={hasError ? 'alert-circle' : undefined}
        label={`${t('instructions.import.row')} ${rowNumbers.join(', ')}`}
      />
    );
  }

  const columns: Column<Step>[] = [
    { title: t('instructions.import.row'), renderCell: renderRowBadge },
    { title: t('instructions.record.step'), flex: 2.5, renderCell: (step) => formatStepLabel(t, step) },
    { title: t('instructions.field.body'), flex: 3, renderCell: (step) => step.body },
    {
      title: t('instructions.media.link'),
      flex: 1.5,
      renderCell: (step) => describeStepField(t, step, 'media', steps),
    },
    {
      title: t('instructions.field.input'),
      flex: 2,
      renderCell: (step) => describeStepField(t, step, 'input', steps),
    },
    {
      title: t('instructions.rule.title'),
      flex: 2.5,
      renderCell: (step) => (
        <AppText variant="label" tone="primary">
          {describeTransitions(t, step, steps)}
        </AppText>
      ),
    },
  ];
  const header =
    errors.length > 0 ? (
      <Notice
        testID="import-errors"
        tone="error"
        title={t('instructions.import.blocked')}
        text={errors.map(formatError).join('\n')}
      />
    ) : (
      <Notice
        testID="import-ready"
        tone="success"
        icon="check-circle"
        title={t('instructions.stepCount', { count: steps.length })}
        text={t('instructions.import.ready')}
      />
    );

  return (
    <RecordList
      list={{ status: 'ready', data: steps, retry: onRetry }}
      columns={columns}
      header={header}
      empty={null}
      getItemTestID={() => 'import-row'}
      renderCard={(step) => (
        <>
          <Row>{renderRowBadge(step)}</Row>
          <StepSummary step={step} steps={steps} />
        </>
      )}
    />
  );
}

import { formatMetricLabel, MAX_LIMIT_COUNT, type Asset } from '@nearhand/shared/assets';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssetFormControl } from '../../hooks/assets/useAssetForm';
import { useReadings } from '../../hooks/assets/useReadings';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { FormField } from '../common/FormField';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { formStyles, SIGNED_NUMBER_KEYBOARD } from './form-layout';

interface MetricLimitFieldsProps {
  control: AssetFormControl;
  asset: Pick<Asset, 'iotDeviceId'>;
}

/** Edits the normal range of each metric, and suggests the metrics that the asset's device publishes. */
export function MetricLimitFields({ control, asset }: MetricLimitFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'limits' });
  const suggestions = useReadings(asset).series.filter(
    ({ metric }) => !fields.some((field) => field.metric === metric),
  );
  const addLimit = (metric: string): void => append({ metric, min: '', max: '' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <FormField
            control={control}
            name={`limits.${index}.metric`}
            label={t('assets.form.metric')}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
              <IconButton
                icon="delete-outline"
                tone="error"
                label={t('assets.form.removeRange')}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            }
          />
          <Row style={formStyles.row}>
            {(['min', 'max'] as const).map((bound) => (
              <FormField
                key={bound}
                control={control}
                name={`limits.${index}.${bound}`}
                label={t(`assets.form.${bound}`)}
                keyboardType={SIGNED_NUMBER_KEYBOARD}
                style={formStyles.column}
              />
            ))}
          </Row>
        </Fragment>
      ))}
      {fields.length < MAX_LIMIT_COUNT && (
        <Row wrap style={formStyles.chips}>
          <Chip icon="plus" label={t('assets.form.addRange')} onPress={() => addLimit('')} />
          {suggestions.map(({ metric }) => (
            <Chip
              key={metric}
              icon="plus"
              label={t('assets.form.addMetricRange', { metric: formatMetricLabel(metric) })}
              onPress={() => addLimit(metric)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginEnd: -spacing.md, marginVertical: -1 } });

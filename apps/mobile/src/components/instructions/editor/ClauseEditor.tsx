import { OPERATOR_NAMES, type Clause } from '@nearhand/shared/instruction-editing';
import { OPERATORS } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../../theme';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { Select } from '../../common/Select';
import { NumberField } from './NumberField';

interface ClauseEditorProps {
  clause: Clause;
  isFirst: boolean;
  onChange: (changes: Partial<Clause>) => void;
  onRemove: () => void;
}

export function ClauseEditor({ clause, isFirst, onChange, onRemove }: ClauseEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { joiner, operator, value } = clause;
  return (
    <Row wrap style={styles.clause}>
      {isFirst ? (
        <AppText>{t('instructions.rule.ifAnswer')}</AppText>
      ) : (
        <Select
          hideLabel
          label={t('instructions.rule.joiner')}
          options={(['and', 'or'] as const).map((option) => ({
            value: option,
            label: t(`instructions.rule.${option}`),
          }))}
          value={joiner}
          onChange={(selected) => onChange({ joiner: selected })}
          style={styles.joiner}
        />
      )}
      {typeof value === 'boolean' ? (
        <Select
          hideLabel
          label={t('instructions.record.answer')}
          options={[
            { value: true, label: t('instructions.rule.isYes') },
            { value: false, label: t('instructions.rule.isNo') },
          ]}
          value={operator === '=' ? value : !value}
          onChange={(selected) => onChange({ operator: '=', value: selected })}
          style={styles.operator}
        />
      ) : (
        <>
          <Select
            hideLabel
            testID="rule-operator"
            label={t('instructions.rule.comparison')}
            options={OPERATORS.map((option) => ({
              value: option,
              label: t(`instructions.rule.${OPERATOR_NAMES[option]}`),
            }))}
            value={operator}
            onChange={(selected) => onChange({ operator: selected })}
            style={styles.operator}
          />
          <NumberField
            hideLabel
            testID="rule-value"
            label={t('instructions.runner.value')}
            value={value}
            onChange={(typed) => onChange({ value: typed })}
            style={styles.value}
          />
        </>
      )}
      {!isFirst && <IconButton icon="close" label={t('instructions.rule.removeClause')} onPress={onRemove} />}
    </Row>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  clause: { flexGrow: 1, flexShrink: 1 },
  joiner: { minWidth: 88 },
  operator: { flexGrow: 2, flexBasis: 126 * textScale },
  value: { flexGrow: 1, flexBasis: 68, minWidth: 0 },
}));

import { toWesternDigits } from '@nearhand/shared/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';

interface PageStepperProps {
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

export function PageStepper({ page, pageCount, onChange }: PageStepperProps): ReactNode {
  const { t } = useTranslation();
  // The typed text while it is not a valid page number.
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    const typedPage = Number(toWesternDigits(text));
    const isValid = Number.isInteger(typedPage) && typedPage >= 1 && typedPage <= pageCount;
    setInvalidText(isValid ? null : text);
    if (isValid) onChange(typedPage);
  }

  return (
    <Row style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('knowledge.text.previousPage')}
        disabled={page <= 1}
        onPress={() => onChange(page - 1)}
      />
      <TextField
        hideLabel
        selectTextOnFocus
        testID="knowledge-page"
        label={t('knowledge.text.pageNumber')}
        inputMode="numeric"
        value={invalidText ?? String(page)}
        onChangeText={handleChangeText}
        onBlur={() => setInvalidText(null)}
        style={styles.field}
      />
      <AppText tone="secondary">{t('knowledge.text.ofPages', { pageCount })}</AppText>
      <IconButton
        icon="chevron-right"
        label={t('knowledge.text.nextPage')}
        disabled={page >= pageCount}
        onPress={() => onChange(page + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' }, field: { width: 80 } });

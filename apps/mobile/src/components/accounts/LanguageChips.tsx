import { LANGUAGES, type Language } from '@nearhand/shared/i18n';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../common/ChipGroup';

interface LanguageChipsProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageChips(props: LanguageChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup
      {...props}
      label={t('accounts.settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: t(`accounts.settings.languages.${value}`) }))}
    />
  );
}

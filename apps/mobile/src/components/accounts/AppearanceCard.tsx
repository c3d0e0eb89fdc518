import { updateProfile } from '@nearhand/shared/accounts';
import type { Language } from '@nearhand/shared/i18n';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { invokeOperation } from '../../services/invoke-operation';
import { i18n } from '../../services/i18n';
import { showToast } from '../../services/toast';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { SwitchRow } from '../common/SwitchRow';
import { LanguageChips } from './LanguageChips';

const THEMES = ['system', 'light', 'dark', 'highContrast'] as const;
const TEXT_SCALES = [1, 1.25, 1.5, 2];

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'accounts.settings' });
  const [preferences, updatePreferences] = usePreferences();

  // The device language changes immediately. The user document holds the language of e-mails and push.
  function changeLanguage(language: Language): void {
    updatePreferences({ language });
    invokeOperation(updateProfile, { language }).catch(() =>
      showToast('info', i18n.t('accounts.settings.languageNotSynced')),
    );
  }

  return (
    <Card title={t('appearance')}>
      <Field label={t('theme')}>
        <ChipGroup
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme })}
        />
      </Field>
      <Field label={t('textSize')}>
        <ChipGroup
          label={t('textSize')}
          options={TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }))}
          value={preferences.textScale}
          onChange={(textScale) => updatePreferences({ textScale })}
        />
      </Field>
      <Field label={t('language')} hint={t('machineTranslation')}>
        <LanguageChips value={preferences.language} onChange={changeLanguage} />
      </Field>
      <SwitchRow
        label={t('reducedMotion')}
        hint={t('reducedMotionHint')}
        value={preferences.reducedMotion}
        onChange={(reducedMotion) => updatePreferences({ reducedMotion })}
      />
    </Card>
  );
}

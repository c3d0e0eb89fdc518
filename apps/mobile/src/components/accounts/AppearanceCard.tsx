import { LANGUAGES } from '@nearhand/shared/i18n';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { SwitchRow } from '../common/SwitchRow';

const THEMES = ['system', 'light', 'dark', 'highContrast'] as const;
const TEXT_SCALES = [1, 1.25, 1.5, 2];

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'accounts.settings' });
  const [preferences, change] = usePreferences();
  return (
    <Card title={t('appearance')}>
      <Field label={t('theme')}>
        <ChipGroup
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => change({ theme })}
        />
      </Field>
      <Field label={t('textSize')}>
        <ChipGroup
          label={t('textSize')}
          options={TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }))}
          value={preferences.textScale}
          onChange={(textScale) => change({ textScale })}
        />
      </Field>
      <Field label={t('language')} hint={t('machineTranslation')}>
        <ChipGroup
          label={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => change({ language })}
        />
      </Field>
      <SwitchRow
        label={t('reducedMotion')}
        hint={t('reducedMotionHint')}
        value={preferences.reducedMotion}
        onChange={(reducedMotion) => change({ reducedMotion })}
      />
    </Card>
  );
}

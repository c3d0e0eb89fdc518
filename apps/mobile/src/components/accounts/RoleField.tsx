import { ROLES, type Role } from '@nearhand/shared/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';

export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('accounts.role')} hint={t(`accounts.roleHints.${value}`)}>
      <ChipGroup
        label={t('accounts.role')}
        options={ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../common/FormField';

type UserFieldProps<Values extends FieldValues, Output> = Omit<FormFieldProps<Values, Output>, 'label'>;

export function OwnNameField<Values extends FieldValues, Output>(
  props: UserFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      {...props}
      testID="member-name"
      label={t('accounts.enrollment.yourName')}
      autoComplete="name"
    />
  );
}

export function SkillsField<Values extends FieldValues, Output>(
  props: UserFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField {...props} testID="user-skills" label={t('accounts.skills')} hint={t('accounts.skillsHint')} />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { createOrganisation } from '@nearhand/shared/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { invokeOperation } from '../../services/invoke-operation';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { AuthError } from './AuthError';
import { OwnNameField } from './UserFields';

const formSchema = createOrganisation.input.omit({ language: true });

export function CreateOrganisationForm(): ReactNode {
  const { t } = useTranslation();
  const [{ language }] = usePreferences();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { organisationName: '', name: '' },
  });
  const create = useAction(
    handleSubmit((values) => invokeOperation(createOrganisation, { ...values, language })),
  );

  return (
    <>
      <Notice icon="factory" text={t('accounts.enrollment.createHint')} />
      <FormField
        testID="organisation-name"
        control={control}
        name="organisationName"
        label={t('accounts.enrollment.organisationName')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <OwnNameField control={control} name="name" onSubmitEditing={() => create.run()} />
      <AuthError message={create.error} />
      <Button
        testID="create-organisation"
        label={t('accounts.enrollment.create')}
        busy={create.busy}
        onPress={create.run}
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { acceptInvitation, type EnrollmentOptions } from '@nearhand/shared/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { invokeOperation } from '../../services/invoke-operation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { AuthError } from './AuthError';
import { OwnNameField } from './UserFields';

const formSchema = acceptInvitation.input.pick({ name: true });

interface AcceptInvitationFormProps {
  invitation: EnrollmentOptions['invitations'][number];
}

export function AcceptInvitationForm({ invitation }: AcceptInvitationFormProps): ReactNode {
  const { t } = useTranslation();
  const [{ language }] = usePreferences();
  const { id: invitationId, organisationName, inviterName, role } = invitation;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: invitation.name },
  });
  const accept = useAction(
    handleSubmit(({ name }) => invokeOperation(acceptInvitation, { invitationId, name, language })),
  );

  return (
    <>
      <Notice
        icon="email-open-outline"
        title={organisationName}
        text={t('accounts.enrollment.invitedAs', { inviterName, role: t(`common.roles.${role}`) })}
      />
      <OwnNameField control={control} name="name" onSubmitEditing={() => accept.run()} />
      <AuthError message={accept.error} />
      <Button
        testID="accept-invitation"
        label={t('accounts.enrollment.join', { organisationName })}
        busy={accept.busy}
        onPress={accept.run}
      />
    </>
  );
}

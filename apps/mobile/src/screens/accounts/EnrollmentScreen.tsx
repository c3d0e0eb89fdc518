import type { EnrollmentOptions } from '@nearhand/shared/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcceptInvitationForm } from '../../components/accounts/AcceptInvitationForm';
import { AuthLayout } from '../../components/accounts/AuthLayout';
import { CreateOrganisationForm } from '../../components/accounts/CreateOrganisationForm';
import { VerifyEmailForm } from '../../components/accounts/VerifyEmailForm';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useLive } from '../../hooks/useLive';
import { createEnrollmentOptionsSource } from '../../services/accounts/directory.api';

/** Shown to a signed-in account that is not an active member of an organisation. */
export function EnrollmentScreen({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const options = useLive(createEnrollmentOptionsSource(email));
  const signOut = useSignOut();

  function renderOptions({
    emailVerified,
    invitations,
    canCreateOrganisation,
  }: EnrollmentOptions): ReactNode {
    if (!emailVerified) return <VerifyEmailForm email={email} onVerified={options.retry} />;
    // An invitee from an allowed domain must not create a second organisation by mistake.
    if (invitations.length > 0) {
      return invitations.map((invitation) => (
        <AcceptInvitationForm key={invitation.id} invitation={invitation} />
      ));
    }
    if (canCreateOrganisation) return <CreateOrganisationForm />;
    return (
      <>
        <Notice
          testID="no-organisation"
          icon="account-question-outline"
          text={t('accounts.enrollment.none')}
        />
        <Button
          variant="tonal"
          icon="refresh"
          label={t('accounts.enrollment.checkAgain')}
          onPress={options.retry}
        />
      </>
    );
  }

  return (
    <AuthLayout title={t('accounts.enrollment.title')} subtitle={email}>
      <AsyncContent live={options} skeletonCards={1}>
        {renderOptions}
      </AsyncContent>
      <Button variant="text" label={t('accounts.signOut.action')} onPress={signOut} />
    </AuthLayout>
  );
}

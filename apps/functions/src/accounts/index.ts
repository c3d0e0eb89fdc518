import { onTaskDispatched } from 'firebase-functions/tasks';
import type { FeatureModule } from '../core/handler';
import { enrollmentHandlers } from './enrollment';
import { sendInvitationMail, type InvitationMailTask } from './invitation-mail';
import { invitationHandlers } from './invitations';
import { sendSignInCode, signInHandlers, type SignInCodeTask } from './sign-in';
import { userHandlers } from './users';

export const accountsModule: FeatureModule = {
  handlers: [...signInHandlers, ...enrollmentHandlers, ...invitationHandlers, ...userHandlers],
  createJobs: (dependencies) => ({
    sendSignInCode: onTaskDispatched<SignInCodeTask>(
      { retryConfig: { maxAttempts: 3, minBackoffSeconds: 5 } },
      ({ data }) => sendSignInCode(dependencies, data),
    ),
    sendInvitationMail: onTaskDispatched<InvitationMailTask>(
      // SMTP servers limit concurrent connections per client.
      { retryConfig: { maxAttempts: 3, minBackoffSeconds: 60 }, rateLimits: { maxConcurrentDispatches: 3 } },
      ({ data }) => sendInvitationMail(dependencies, data),
    ),
  }),
};

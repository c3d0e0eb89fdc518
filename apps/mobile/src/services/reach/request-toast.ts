import type { EmailState } from '@nearhand/shared/reach';
import { i18n } from '../i18n';
import { showToast } from '../toast';

const TOAST_TYPES = { sending: 'info', sent: 'success', retrying: 'error', failed: 'error' } as const;

export function showEmailStateToast(emailState: EmailState): void {
  showToast(
    TOAST_TYPES[emailState],
    i18n.t(`reach.email.${emailState}.title`),
    i18n.t(`reach.email.${emailState}.detail`),
  );
}

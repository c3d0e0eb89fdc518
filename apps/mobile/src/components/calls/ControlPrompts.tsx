import type { ControlScope } from '@nearhand/shared/calls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useRemoteControl } from '../../hooks/calls/useRemoteControl';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { PromptCard } from './PromptCard';
import { ActivityBanner } from './ActivityBanner';

export const SCOPE_ICONS: Record<ControlScope, IconName> = {
  camera: 'camera-flip',
  flashlight: 'flashlight',
  zoom: 'magnify-plus',
};

/** Asks for consent to the oldest unanswered remote-control request. */
export function ControlConsentCard(): ReactNode {
  const { t } = useTranslation();
  const { names } = useCallMedia().call.call;
  const { pendingRequest, grantRequest, denyRequest } = useRemoteControl();
  if (!pendingRequest) return null;
  return (
    <PromptCard
      testID="control-consent"
      icon={SCOPE_ICONS[pendingRequest.scope]}
      title={t(`calls.control.consent.${pendingRequest.scope}`, {
        name: names[pendingRequest.controllerId] ?? '',
      })}
      message={t('calls.control.consentHint')}
    >
      <Button
        grow
        large
        variant="tonal"
        testID="control-deny"
        label={t('calls.control.deny')}
        onPress={() => denyRequest(pendingRequest)}
      />
      <Button
        grow
        large
        testID="control-allow"
        label={t('calls.control.allow')}
        onPress={() => grantRequest(pendingRequest)}
      />
    </PromptCard>
  );
}

/** One indicator, with its revoke button, for each active grant over this device. */
export function ControlIndicators(): ReactNode {
  const { t } = useTranslation();
  const { names } = useCallMedia().call.call;
  const { issuedGrants, revokeGrants } = useRemoteControl();
  return issuedGrants.map((grant) => (
    <ActivityBanner
      key={grant.id}
      testID={`control-indicator-${grant.scope}`}
      icon={SCOPE_ICONS[grant.scope]}
      tone="warning"
      text={t(`calls.control.active.${grant.scope}`, { name: names[grant.controllerId] ?? '' })}
      onStop={() => revokeGrants([grant])}
    />
  ));
}

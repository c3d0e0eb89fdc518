import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalCallMedia } from '../../hooks/calls/useCallMedia';
import { useRemoteControl } from '../../hooks/calls/useRemoteControl';
import { navigationRef } from '../../navigation/navigation-ref';
import { useCurrentScreen } from '../../navigation/useCurrentScreen';
import { CommandButton } from './CommandButton';
import { HeadsetBanner } from './HeadsetBanner';

/** Keeps the call, and the revocation of remote control, one command away on every screen. */
export function OngoingCallBanner(): ReactNode {
  const { t } = useTranslation();
  const media = useOptionalCallMedia();
  const { issuedGrants, revokeGrants } = useRemoteControl();
  const isCallScreen = useCurrentScreen() === 'Call';
  const hasGrants = issuedGrants.length > 0;
  if (!media || (isCallScreen && !hasGrants)) return null;

  const { call, others } = media.call;
  const grantTexts = issuedGrants.map(({ scope, controllerId }) =>
    t(`calls.control.active.${scope}`, { name: call.names[controllerId] ?? '' }),
  );
  const names = others.map(({ name }) => name).join(t('reach.listSeparator'));
  return (
    <HeadsetBanner
      testID="ongoing-call"
      icon={hasGrants ? 'remote' : 'video'}
      tone={hasGrants ? 'warning' : 'success'}
      text={hasGrants ? grantTexts.join(' · ') : t('handsFree.call.title', { names })}
    >
      {hasGrants && (
        <CommandButton
          compact
          label={t('handsFree.commands.stopControl')}
          onPress={() => revokeGrants(issuedGrants)}
        />
      )}
      {!isCallScreen && (
        <CommandButton
          compact
          label={t('handsFree.commands.showCall')}
          onPress={() => navigationRef.navigate('Call', { callId: call.id }, { pop: true })}
        />
      )}
    </HeadsetBanner>
  );
}

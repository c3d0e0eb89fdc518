import { joinLabels } from '@nearhand/shared/instructions';
import { describeSubject, type CurrentCall } from '@nearhand/shared/reach';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteControl } from '../../hooks/calls/useRemoteControl';
import { VoicePriorityContext } from '../../hooks/hands-free/useVoiceInput';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useCurrentCall } from '../../hooks/reach/useCurrentCall';
import { useAction } from '../../hooks/useAction';
import { DirectionalView } from '../common/DirectionalView';
import { ToastHost } from '../common/ToastHost';
import { TopmostOverlay } from '../reach/TopmostOverlay';
import { CommandButton } from './CommandButton';
import { HeadsetMessage } from './HeadsetMessage';
import { HeadsetScreen } from './HeadsetScreen';

const DIALOG_PRIORITY = 1;

function HeadsetDialog({
  title,
  commands,
  children,
}: PropsWithChildren<{ title: string; commands: ReactNode }>): ReactNode {
  return (
    <TopmostOverlay label={title}>
      <VoicePriorityContext value={DIALOG_PRIORITY}>
        <DirectionalView>
          <HeadsetScreen testID="headset-dialog" title={title} commands={commands}>
            {children}
          </HeadsetScreen>
          <ToastHost />
        </DirectionalView>
      </VoicePriorityContext>
    </TopmostOverlay>
  );
}

function IncomingCallDialog({ current: { call, others } }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const { acceptCall, declineCall } = useCallActions();
  const accept = useAction(acceptCall);
  const decline = useAction(declineCall);
  const callerNames = others.filter(({ status }) => status === 'joined').map(({ name }) => name);
  const commands = (
    <>
      <CommandButton
        destructive
        label={t('handsFree.commands.decline')}
        disabled={accept.busy}
        onPress={decline.run}
      />
      <CommandButton label={t('handsFree.commands.answer')} onPress={accept.run} />
    </>
  );
  return (
    <HeadsetDialog title={t('reach.incoming.title')} commands={commands}>
      <HeadsetMessage
        icon="phone-ring"
        tone="success"
        title={callerNames.join(t('reach.listSeparator'))}
        message={joinLabels(describeSubject(call, t), call.note)}
      />
    </HeadsetDialog>
  );
}

/** The incoming call and the remote-control consent request, above any screen. */
export function CallPrompts(): ReactNode {
  const { t } = useTranslation();
  const current = useCurrentCall();
  const { pendingRequest, grantRequest, denyRequest } = useRemoteControl();
  if (current?.phase === 'incoming') return <IncomingCallDialog key={current.call.id} current={current} />;
  if (!current || !pendingRequest) return null;

  const name = current.call.names[pendingRequest.controllerId] ?? '';
  const commands = (
    <>
      <CommandButton label={t('handsFree.commands.deny')} onPress={() => denyRequest(pendingRequest)} />
      <CommandButton label={t('handsFree.commands.allow')} onPress={() => grantRequest(pendingRequest)} />
    </>
  );
  return (
    <HeadsetDialog title={t('handsFree.call.controlRequest')} commands={commands}>
      <HeadsetMessage
        icon="remote"
        tone="warning"
        title={t(`calls.control.consent.${pendingRequest.scope}`, { name })}
        message={t('calls.control.consentHint')}
      />
    </HeadsetDialog>
  );
}

import {
  authorizeControlCommand,
  getActiveGrants,
  getControlState,
  getPendingRequest,
  subscribeToTopic,
  type ControlCommand,
  type ControlRecords,
  type RemoteControlGrant,
} from '@nearhand/shared/calls';
import type { Call } from '@nearhand/shared/reach';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  createControlSource,
  writeControlDenial,
  writeControlGrant,
  writeControlRequest,
} from '../../services/calls/remote-control.api';
import { showError } from '../../services/toast';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import type { CallControls, CallMedia } from './useCallMedia';
import type { RemoteControl } from './useRemoteControl';

const CONTROL_TOPIC = 'remote-control';

function useControlRecords(call: Call | null): ControlRecords {
  return {
    requests: useLive(call && createControlSource('remoteControlRequests', call)).data ?? [],
    denials: useLive(call && createControlSource('remoteControlDenials', call)).data ?? [],
    grants: useLive(call && createControlSource('remoteControlGrants', call)).data ?? [],
  };
}

function executeCommand(controls: CallControls, command: ControlCommand): Promise<void> {
  if (command.scope === 'flashlight') return controls.setTorch(command.on);
  if (command.scope === 'zoom') return controls.setZoom(command.value);
  return command.action === 'flip' ? controls.flipCamera() : controls.setCamera(command.action === 'on');
}

/** Stores the revocation of each grant whose controller or target has left, so that rejoining needs new consent. */
function useRevocationOnLeave(
  issuedGrants: RemoteControlGrant[],
  callId: string | undefined,
  presentIds: string[],
): void {
  const previousGrants = useRef(issuedGrants);
  useEffect(() => {
    for (const grant of previousGrants.current) {
      const hasLapsed = grant.callId !== callId || !presentIds.includes(grant.controllerId);
      if (hasLapsed) writeControlGrant(grant, 'revoked').catch(console.warn);
    }
    previousGrants.current = issuedGrants;
  });
}

/** Tracks the call's requests and grants, and executes the commands that this device's grants permit. */
export function useRemoteControlState(media: CallMedia | null): RemoteControl {
  const { id: userId, orgId } = useMember();
  const call = media?.call.phase === 'active' ? media.call.call : null;
  const session = media?.session;
  const records = useControlRecords(call);
  const presentIds =
    media?.call.members.filter(({ status }) => status === 'joined').map(({ id }) => id) ?? [];
  const issuedGrants = getActiveGrants(records, presentIds).filter(({ targetId }) => targetId === userId);
  useRevocationOnLeave(issuedGrants, call?.id, presentIds);

  const handleCommand = useEffectEvent((payload: unknown, senderId: string) => {
    const command = authorizeControlCommand(issuedGrants, { senderId, targetId: userId }, payload);
    if (command && media) void executeCommand(media.controls, command);
  });
  useEffect(
    () =>
      session &&
      subscribeToTopic(session, CONTROL_TOPIC, (payload, senderId) => handleCommand(payload, senderId)),
    [session],
  );

  return {
    pendingRequest: getPendingRequest(records, userId, presentIds),
    issuedGrants,
    grantRequest: (request) => void writeControlGrant(request, 'granted').catch(showError),
    denyRequest: (request) => void writeControlDenial(request).catch(showError),
    revokeGrants(grants): void {
      for (const grant of grants) writeControlGrant(grant, 'revoked').catch(showError);
      if (grants.some(({ scope }) => scope === 'flashlight')) void media?.controls.setTorch(false);
    },
    getState: (targetId, scope) =>
      call ? getControlState(records, { callId: call.id, controllerId: userId, targetId, scope }) : 'none',
    requestControl(targetId, scope): void {
      if (call)
        writeControlRequest(orgId, { callId: call.id, controllerId: userId, targetId, scope }).catch(
          showError,
        );
    },
    sendCommand: (targetId, command) => void session?.send(CONTROL_TOPIC, command, targetId).catch(showError),
  };
}

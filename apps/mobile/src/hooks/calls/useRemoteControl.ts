import type {
  ControlCommand,
  ControlRequest,
  ControlScope,
  ControlState,
  RemoteControlGrant,
} from '@nearhand/shared/calls';
import { createContext, useContext } from 'react';

export interface RemoteControl {
  /** The request that this user must answer next. */
  pendingRequest: ControlRequest | null;
  /** The active grants over this device. */
  issuedGrants: RemoteControlGrant[];
  grantRequest(request: ControlRequest): void;
  denyRequest(request: ControlRequest): void;
  revokeGrants(grants: readonly RemoteControlGrant[]): void;
  /** The state of this user's control over `targetId`'s device. */
  getState(targetId: string, scope: ControlScope): ControlState;
  requestControl(targetId: string, scope: ControlScope): void;
  sendCommand(targetId: string, command: ControlCommand): void;
}

export const RemoteControlContext = createContext<RemoteControl | null>(null);

/** Outside a call there is no pending request and no grant. */
export function useRemoteControl(): RemoteControl {
  const remoteControl = useContext(RemoteControlContext);
  if (!remoteControl) throw new Error('useRemoteControl requires a CallProvider ancestor.');
  return remoteControl;
}

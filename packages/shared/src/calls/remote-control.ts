import { z } from 'zod';
import type { DeviceStatus } from './media-state.types';

export const CONTROL_SCOPES = ['camera', 'flashlight', 'zoom'] as const;
export type ControlScope = (typeof CONTROL_SCOPES)[number];

export interface ControlSubject {
  callId: string;
  controllerId: string;
  targetId: string;
  scope: ControlScope;
}

/** The controller's request. The target's denial is a document of the same shape. */
export interface ControlRequest extends ControlSubject {
  id: string;
  orgId: string;
  /** Unique per request, so that an earlier grant or denial never answers a later request. */
  requestId: string;
  at: number;
}

/** `remoteControlGrants/{id}`, written only by its target. */
export interface RemoteControlGrant extends ControlRequest {
  state: 'granted' | 'revoked';
}

export interface ControlRecords {
  requests: readonly ControlRequest[];
  denials: readonly ControlRequest[];
  grants: readonly RemoteControlGrant[];
}

export type ControlState = 'none' | 'requested' | 'declined' | 'granted' | 'revoked';

const controlCommandSchema = z.union([
  z.strictObject({ scope: z.literal('camera'), action: z.enum(['on', 'off', 'flip']) }),
  z.strictObject({ scope: z.literal('flashlight'), on: z.boolean() }),
  z.strictObject({ scope: z.literal('zoom'), value: z.number().positive() }),
]);
export type ControlCommand = z.infer<typeof controlCommandSchema>;

/** A request, its denial and its grant share this id, each in its own collection. */
export function buildControlId({ callId, controllerId, targetId, scope }: ControlSubject): string {
  return [callId, controllerId, targetId, scope].join('_');
}

export function getControlState(records: ControlRecords, subject: ControlSubject): ControlState {
  const matchesSubject = (record: ControlSubject): boolean =>
    buildControlId(record) === buildControlId(subject);
  const grant = records.grants.find(matchesSubject);
  if (grant?.state === 'granted') return 'granted';
  const request = records.requests.find(matchesSubject);
  if (!request) return 'none';
  if (grant?.requestId === request.requestId) return 'revoked';
  return records.denials.find(matchesSubject)?.requestId === request.requestId ? 'declined' : 'requested';
}

/** A grant is active only while its controller and its target are both in `presentIds`. */
export function getActiveGrants(
  records: ControlRecords,
  presentIds: readonly string[],
): RemoteControlGrant[] {
  return records.grants.filter(
    ({ state, controllerId, targetId }) =>
      state === 'granted' && presentIds.includes(controllerId) && presentIds.includes(targetId),
  );
}

/** The oldest request that `targetId` has not answered, from a controller in `presentIds`. */
export function getPendingRequest(
  records: ControlRecords,
  targetId: string,
  presentIds: readonly string[],
): ControlRequest | null {
  const pending = records.requests.filter(
    (request) =>
      request.targetId === targetId &&
      presentIds.includes(request.controllerId) &&
      getControlState(records, request) === 'requested',
  );
  return pending.sort((a, b) => a.at - b.at)[0] ?? null;
}

/** The scopes that `device` has the hardware for. */
export function getSupportedScopes(device: DeviceStatus): ControlScope[] {
  const isSupported = {
    camera: device.cameraCount > 0,
    flashlight: device.torch !== null,
    zoom: device.zoom !== null,
  };
  return CONTROL_SCOPES.filter((scope) => isSupported[scope]);
}

/** Returns the command only if `payload` is well-formed and `activeGrants` gives `senderId` its scope. */
export function authorizeControlCommand(
  activeGrants: readonly RemoteControlGrant[],
  { senderId, targetId }: { senderId: string; targetId: string },
  payload: unknown,
): ControlCommand | null {
  const command = controlCommandSchema.safeParse(payload).data;
  if (!command) return null;
  const isGranted = activeGrants.some(
    (grant) =>
      grant.controllerId === senderId && grant.targetId === targetId && grant.scope === command.scope,
  );
  return isGranted ? command : null;
}

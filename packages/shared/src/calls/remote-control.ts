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
  /** New each time of asking, so that an earlier answer never settles a later request. */
  askId: string;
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

export const controlCommandSchema = z.union([
  z.strictObject({ scope: z.literal('camera'), action: z.enum(['on', 'off', 'flip']) }),
  z.strictObject({ scope: z.literal('flashlight'), on: z.boolean() }),
  z.strictObject({ scope: z.literal('zoom'), value: z.number().positive() }),
]);
export type ControlCommand = z.infer<typeof controlCommandSchema>;

/** A request, its denial and its grant share this id, each in its own collection. */
export function controlId({ callId, controllerId, targetId, scope }: ControlSubject): string {
  return [callId, controllerId, targetId, scope].join('_');
}

export function controlState(records: ControlRecords, subject: ControlSubject): ControlState {
  const isAbout = (record: ControlSubject): boolean => controlId(record) === controlId(subject);
  const grant = records.grants.find(isAbout);
  if (grant?.state === 'granted') return 'granted';
  const request = records.requests.find(isAbout);
  if (!request) return 'none';
  if (grant?.askId === request.askId) return 'revoked';
  return records.denials.find(isAbout)?.askId === request.askId ? 'declined' : 'requested';
}

/** A grant counts only while both of its people are in the call. */
export function standingGrants(records: ControlRecords, presentIds: readonly string[]): RemoteControlGrant[] {
  return records.grants.filter(
    ({ state, controllerId, targetId }) =>
      state === 'granted' && presentIds.includes(controllerId) && presentIds.includes(targetId),
  );
}

/** The oldest request that this person has yet to answer, from someone still in the call. */
export function nextConsent(
  records: ControlRecords,
  targetId: string,
  presentIds: readonly string[],
): ControlRequest | null {
  const waiting = records.requests.filter(
    (request) =>
      request.targetId === targetId &&
      presentIds.includes(request.controllerId) &&
      controlState(records, request) === 'requested',
  );
  return waiting.sort((a, b) => a.at - b.at)[0] ?? null;
}

/** Only what that device can do is offered. */
export function controllableScopes(device: DeviceStatus): ControlScope[] {
  const able = {
    camera: device.cameraCount > 0,
    flashlight: device.torch !== null,
    zoom: device.zoom !== null,
  };
  return CONTROL_SCOPES.filter((scope) => able[scope]);
}

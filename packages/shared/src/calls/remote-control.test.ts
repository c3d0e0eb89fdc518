import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { IDLE_DEVICE_STATUS } from './media-session';
import {
  authorizeControlCommand,
  getActiveGrants,
  getControlState,
  getPendingRequest,
  getSupportedScopes,
  type ControlRecords,
  type ControlRequest,
  type RemoteControlGrant,
} from './remote-control';

const request: ControlRequest = {
  id: 'call_expert_tech_flashlight',
  orgId: 'plant',
  callId: 'call',
  controllerId: 'expert',
  targetId: 'tech',
  scope: 'flashlight',
  requestId: 'first',
  at: 1,
};
const secondRequest = { ...request, requestId: 'second' };
const grant: RemoteControlGrant = { ...request, state: 'granted' };
const revokedGrant: RemoteControlGrant = { ...request, state: 'revoked' };
const PRESENT_IDS = ['expert', 'tech', 'trainee'];

const buildRecords = (records: Partial<ControlRecords>): ControlRecords => ({
  requests: [request],
  denials: [],
  grants: [],
  ...records,
});

test.each([
  ['no request', 'none', { requests: [] }],
  ['an unanswered request', 'requested', {}],
  ['a denial', 'declined', { denials: [request] }],
  ['a grant', 'granted', { grants: [grant] }],
  ['a revoked grant', 'revoked', { grants: [revokedGrant] }],
  ['a new request after a denial', 'requested', { requests: [secondRequest], denials: [request] }],
  ['a new request after a revocation', 'requested', { requests: [secondRequest], grants: [revokedGrant] }],
])('the control state for %s is %s', (_name, expected, records) => {
  expect(getControlState(buildRecords(records), request)).toBe(expected);
});

test('the oldest unanswered request is pending first', () => {
  const laterRequest: ControlRequest = { ...request, scope: 'zoom', at: 2 };
  expect(getPendingRequest(buildRecords({ requests: [laterRequest, request] }), 'tech', PRESENT_IDS)).toBe(
    request,
  );
});

test('a request from a user who has left is not pending', () => {
  expect(getPendingRequest(buildRecords({}), 'tech', ['tech', 'trainee'])).toBeNull();
});

describe('authorizeControlCommand', () => {
  const command = { scope: 'flashlight', on: true };
  const permitted = {
    grants: [grant],
    presentIds: PRESENT_IDS,
    senderId: 'expert',
    targetId: 'tech',
    payload: command as unknown,
  };
  const authorizeCommand = ({ grants, presentIds, payload, ...users }: typeof permitted) =>
    authorizeControlCommand(getActiveGrants(buildRecords({ grants }), presentIds), users, payload);

  test('accepts a command within a grant', () => {
    expect(authorizeCommand(permitted)).toEqual(command);
  });

  test.each([
    ['without a grant', { grants: [] }],
    ['after revocation', { grants: [revokedGrant] }],
    ['from another participant', { senderId: 'trainee' }],
    ['on another device', { targetId: 'trainee' }],
    ['for another scope', { payload: { scope: 'camera', action: 'on' } }],
    ['after the controller has left', { presentIds: ['tech', 'trainee'] }],
  ])('rejects a command %s', (_name, change) => {
    expect(authorizeCommand({ ...permitted, ...change })).toBeNull();
  });

  test('rejects arbitrary payloads', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (payload) => authorizeCommand({ ...permitted, payload }) === null),
      { seed: 1 },
    );
  });
});

test.each([
  [[], {}],
  [['camera'], { cameraCount: 1 }],
  [['camera', 'flashlight', 'zoom'], { cameraCount: 2, torch: false, zoom: { min: 1, max: 4, value: 1 } }],
])('offers the scopes %j for the hardware %j', (expected, hardware) => {
  expect(getSupportedScopes({ ...IDLE_DEVICE_STATUS, ...hardware })).toEqual(expected);
});

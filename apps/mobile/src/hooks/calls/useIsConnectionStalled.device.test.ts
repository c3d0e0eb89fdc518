import { act, renderHook } from '@testing-library/react-native';
import { CONNECTION_STALL_MS, useIsConnectionStalled } from './useIsConnectionStalled';

let mockStatus = 'joined';
let mockPeers: { userId: string; connectionState: string }[] = [];

jest.mock('../offline/useConnection', () => ({ useConnection: () => ({ online: true }) }));
jest.mock('./useCallMedia', () => ({
  useCallMedia: () => ({
    call: { others: [{ id: 'expert', status: mockStatus }] },
    state: { peers: mockPeers },
  }),
}));

function renderAndAdvance(durationMs: number) {
  const hook = renderHook(useIsConnectionStalled);
  act(() => jest.advanceTimersByTime(durationMs));
  return hook;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockStatus = 'joined';
  mockPeers = [];
});

test('a joined member without a peer is reported after the timeout', () => {
  expect(renderAndAdvance(CONNECTION_STALL_MS).result.current).toBe(true);
});

test('nothing is reported before the timeout', () => {
  expect(renderAndAdvance(CONNECTION_STALL_MS - 1).result.current).toBe(false);
});

test('a member who is still ringing is not reported', () => {
  mockStatus = 'ringing';
  expect(renderAndAdvance(CONNECTION_STALL_MS).result.current).toBe(false);
});

test('the report clears when the peer connects', () => {
  const { result, rerender } = renderAndAdvance(CONNECTION_STALL_MS);
  mockPeers = [{ userId: 'expert', connectionState: 'connected' }];
  rerender(undefined);
  expect(result.current).toBe(false);
});

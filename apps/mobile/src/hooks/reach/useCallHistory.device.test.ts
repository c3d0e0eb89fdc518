import { renderHook } from '@testing-library/react-native';
import { writeHistoryCursor } from '../../services/reach/call-history.api';
import { useCallHistory } from './useCallHistory';

const mockMember = { id: 'expert' };
let mockUnseenMissedCalls: { startedAt: number }[] = [];

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../../services/reach/call-history.api', () => ({
  writeHistoryCursor: jest.fn(async () => undefined),
}));
jest.mock('../useMember', () => ({ useMember: () => mockMember }));
jest.mock('../usePaged', () => ({ usePaged: () => ({}) }));
jest.mock('./useAlerts', () => ({ useAlerts: () => ({ unseenMissedCalls: mockUnseenMissedCalls }) }));
jest.mock('./useIsAppActive', () => ({ useIsAppActive: () => true }));

test('a history cursor that is rolled back is not written again', () => {
  const { rerender } = renderHook(() => useCallHistory('all', 0));
  for (const calls of [[{ startedAt: 1000 }], [], [{ startedAt: 1000 }]]) {
    mockUnseenMissedCalls = calls;
    rerender(undefined);
  }
  expect(jest.mocked(writeHistoryCursor).mock.calls).toEqual([[mockMember, 1000]]);
});

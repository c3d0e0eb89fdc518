import type { User } from '@nearhand/shared/core';
import fc from 'fast-check';
import { setDoc } from 'firebase/firestore';
import { beforeEach, expect, test, vi } from 'vitest';
import { getStoredDraft } from '../../storage/reach/message-drafts';
import { fetchDocument } from '../sources';
import { resendPendingMessages, sendMessage } from './messages.api';

const storage = vi.hoisted(() => new Map<string, unknown>());
vi.mock('../../storage/stored-value', () => ({
  createStoredValue: (key: string) => ({
    read: async () => storage.get(key),
    write: async (value: unknown) => storage.set(key, value),
  }),
}));
vi.mock('firebase/firestore', () => ({ doc: vi.fn(), serverTimestamp: vi.fn(), setDoc: vi.fn() }));
vi.mock('../../config/dependencies', () => ({ getAppDependencies: () => ({ firebase: {} }) }));
vi.mock('../sources', () => ({ fetchDocument: vi.fn() }));
vi.mock('./read-pending-record', () => ({}));

const member = { id: 'ann', orgId: 'plant', name: 'Ann' } as User;
const target = { threadId: 't1' };

beforeEach(() => {
  storage.clear();
  vi.resetAllMocks();
});

test('exactly the unacknowledged messages are resent after a restart, in order', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.boolean()), async (acknowledgements) => {
      acknowledgements.forEach((isAcknowledged, index) => {
        vi.mocked(setDoc).mockReturnValueOnce(isAcknowledged ? Promise.resolve() : new Promise(() => {}));
        void sendMessage(member, target, `Text ${index}`, `m${index}`);
      });
      await new Promise(setImmediate);

      vi.mocked(setDoc).mockReset();
      await resendPendingMessages(member);
      const expected = acknowledgements.flatMap((isAcknowledged, index) =>
        isAcknowledged ? [] : [{ id: `m${index}`, text: `Text ${index}` }],
      );
      expect(vi.mocked(setDoc).mock.calls.map(([, message]) => message)).toMatchObject(expected);
    }),
    { seed: 8 },
  ));

test('a denied write succeeds when the server already has the message', async () => {
  vi.mocked(setDoc).mockRejectedValue(new Error('permission-denied'));
  vi.mocked(fetchDocument).mockResolvedValue({ id: 'm1' });
  await expect(sendMessage(member, target, 'Hello', 'm1')).resolves.toBeUndefined();
});

test('a denied write rejects when the server lacks the message', async () => {
  vi.mocked(setDoc).mockRejectedValue(new Error('permission-denied'));
  vi.mocked(fetchDocument).mockResolvedValue(null);
  await expect(sendMessage(member, target, 'Hello', 'm1')).rejects.toThrow('permission-denied');
});

test('a message that is denied on resending returns to the draft of its thread', async () => {
  vi.mocked(setDoc).mockReturnValueOnce(new Promise(() => {}));
  void sendMessage(member, target, 'Valve is shut', 'm1');
  await new Promise(setImmediate);
  await getStoredDraft(member.id, target.threadId).write('Typed later');

  vi.mocked(setDoc).mockRejectedValue(new Error('permission-denied'));
  await expect(resendPendingMessages(member)).rejects.toThrow('permission-denied');

  expect(await getStoredDraft(member.id, target.threadId).read()).toBe('Valve is shut\nTyped later');
});

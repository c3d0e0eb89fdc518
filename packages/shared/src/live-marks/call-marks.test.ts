import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { BLANK_SHEET, MAX_CALL_BOARD_ITEMS, type BoardFileInput } from '../marks';
import { drawArrow, FakeCall } from './__tests__/fake-call';
import type { CallMarks } from './call-marks';

beforeEach(() => void vi.useFakeTimers());

const MANUAL: BoardFileInput = { kind: 'pdf', storageKey: 'org/boards/call/manual.pdf', name: 'manual.pdf' };

function createCall() {
  const call = new FakeCall();
  return { call, technician: call.join('technician').marks, expert: call.join('expert').marks };
}

test('replicas converge on the stored state after any edits, message loss and store updates', async () => {
  const actions: Record<string, (call: FakeCall, marks: CallMarks, page: number) => unknown> = {
    draw: (_call, { board }) => drawArrow(board.recorder),
    removeOwn: (_call, { board }) => board.records.removeOwnItems(board.records.items.get().slice(-2)),
    turnPage: (_call, { view }, page) => view.updateBoard({ sheet: { fileId: 'file', page } }),
    readStore: (call, marks) => call.loadStoredRecords(marks),
    deliver: (call) => call.deliverMessages(),
    loseMessages: (call) => call.queuedMessages.splice(0),
  };
  const arbitraryStep = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.boolean(), fc.integer({ min: 1, max: 9 }));
  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryStep, { maxLength: 20, size: 'max' }), async (steps) => {
      const { call, technician, expert } = createCall();
      for (const [name, isExpert, page] of steps) await actions[name]!(call, isExpert ? expert : technician, page);
      await call.deliverMessages();
      await vi.advanceTimersByTimeAsync(120_000);
      for (const marks of [technician, expert]) call.loadStoredRecords(marks);
      for (const { board, view } of [technician, expert]) {
        expect(new Set(board.records.items.get().map(({ id }) => id))).toEqual(new Set(call.boardItems.keys()));
        expect(view.state.get()).toEqual(technician.view.state.get());
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});

test("a removal message for another author's item is ignored", async () => {
  const { call, expert } = createCall();
  drawArrow(expert.board.recorder);
  call.queuedMessages.push({ topic: 'marks.board', fromId: 'technician', payload: { removedIds: [...call.boardItems.keys()] } });
  await call.deliverMessages();
  expect(expert.board.records.items.get()).toHaveLength(1);
});

test('an invalid message is ignored', async () => {
  const { call, expert } = createCall();
  call.queuedMessages.push({ topic: 'marks.board', fromId: 'technician', payload: { added: { id: 'a', authorId: 'technician' } } });
  await call.deliverMessages();
  expect(expert.board.records.items.get()).toEqual([]);
});

test('a stroke stays on its sheet when the peer opens a file mid-stroke', async () => {
  const { call, technician, expert } = createCall();
  technician.board.recorder.beginStroke('freehand', 'red', { x: 0.1, y: 0.1 });
  expert.board.showFile(MANUAL);
  await call.deliverMessages();
  technician.board.recorder.endStroke();
  expect(technician.board.records.items.get().at(-1)).toMatchObject({ data: { sheet: BLANK_SHEET } });
});

test('showing a file that is already on the board does not add it again', async () => {
  const { call, technician, expert } = createCall();
  expert.board.showFile(MANUAL);
  await call.deliverMessages();
  technician.board.showFile(MANUAL);
  expect(call.boardItems.size).toBe(1);
});

test('a full board rejects a stroke with an error', () => {
  const { call, expert } = createCall();
  drawArrow(expert.board.recorder);
  const [item] = call.boardItems.values();
  expert.board.records.setStoredItems(Array.from({ length: MAX_CALL_BOARD_ITEMS }, (_, index) => ({ ...item!, id: `copy${index}` })));
  drawArrow(expert.board.recorder);
  expect(call.errors).toMatchObject([{ messageKey: 'marks.errors.boardFull' }]);
});

test("a peer's pointer expires when it stops moving", async () => {
  const { call, technician, expert } = createCall();
  expert.input.sendPointer({ x: 0.5, y: 0.5 }, 'red', 'technician');
  await call.deliverMessages();
  expect(technician.input.pointers.get()).toHaveLength(1);
  await vi.runOnlyPendingTimersAsync();
  expect(technician.input.pointers.get()).toEqual([]);
});

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { AppError } from '../core';
import {
  applyPatch,
  linkSequentially,
  insertStep,
  createStep,
  moveStep,
  removeStep,
  type Draft,
  type InstructionContent,
  type Step,
} from '../instructions';
import { DraftSession, type UnsavedEdits } from './draft-session';

function createFixture() {
  const details = { title: 'Check', assetId: null, assetTag: null, assetType: null };
  const steps = linkSequentially(['a', 'b', 'c'].map((id) => createStep({ id, title: id })));
  const first: Draft = {
    version: 1,
    revision: 1,
    editedByName: '',
    editedAt: 0,
    content: { details, steps },
  };
  const server = {
    draft: first,
    published: false,
    lastSaveId: '',
    fault: null as 'request' | 'reply' | null,
  };
  let saveCount = 0;

  function openSession(name: string, unsavedEdits: UnsavedEdits | null = null) {
    const device = { unsavedEdits };
    const session = new DraftSession(
      server.draft,
      {
        generateId: () => `save-${saveCount++}`,
        persistUnsavedEdits: (edits) => (device.unsavedEdits = edits),
        read: async () => (server.published ? null : server.draft),
        save: async ({ revision, saveId, patch }) => {
          if (server.fault === 'request') throw new Error('No connection');
          if (saveId !== server.lastSaveId) {
            if (server.published || revision !== server.draft.revision)
              throw new AppError('aborted', 'common.errors.notFound');
            const content = applyPatch(server.draft.content, patch);
            server.draft = { ...server.draft, revision: revision + 1, editedByName: name, content };
            server.lastSaveId = saveId;
          }
          if (server.fault === 'reply') throw new Error('No connection');
          return { revision: server.draft.revision, editedAt: 0 };
        },
      },
      unsavedEdits,
    );
    return Object.assign(session, { device });
  }
  return {
    server,
    openSession,
    getStoredTitles: () => server.draft.content.steps.map((step) => step.title).join(' '),
  };
}

const editSteps = (change: (steps: Step[]) => Step[]) => (content: InstructionContent) => ({
  ...content,
  steps: change(content.steps),
});
const setTitle = (id: string, title: string) =>
  editSteps((steps) => steps.map((step) => (step.id === id ? { ...step, title } : step)));

describe('DraftSession', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('autosaves an edit', async () => {
    const { openSession, getStoredTitles } = createFixture();
    openSession('First').edit(setTitle('a', 'Guard'));
    await vi.runAllTimersAsync();
    expect(getStoredTitles()).toBe('Guard b c');
  });

  it('undoes consecutive edits of one field as one', () => {
    const session = createFixture().openSession('First');
    for (const title of ['G', 'Gu', 'Guard']) session.edit(setTitle('a', title), 'a.title');
    session.navigateHistory('undo');
    expect(session.getState().content.steps[0]?.title).toBe('a');
  });

  it('keeps every step that two authors add, whatever the order of their saves', async () => {
    const editSequences = fc.array(
      fc.record({ first: fc.boolean(), index: fc.nat(3), saves: fc.boolean() }),
      {
        maxLength: 12,
      },
    );
    await fc.assert(
      fc.asyncProperty(editSequences, async (edits) => {
        const { openSession, server } = createFixture();
        const [firstAuthor, secondAuthor] = [openSession('First'), openSession('Second')];
        for (const [editIndex, { first, index, saves }] of edits.entries()) {
          const author = first ? firstAuthor : secondAuthor;
          author.edit(editSteps((steps) => insertStep(steps, index, createStep({ id: `new-${editIndex}` }))));
          if (saves) await author.flush();
        }
        expect(await firstAuthor.flush()).not.toBeNull();
        expect(await secondAuthor.flush()).not.toBeNull();
        const { steps } = server.draft.content;
        expect(steps).toHaveLength(3 + edits.length);
        expect(steps).toEqual(linkSequentially(steps));
      }),
      { seed: 5 },
    );
  });

  it('merges a move with an edit, and says whose changes came in', async () => {
    const { openSession, getStoredTitles } = createFixture();
    const [firstAuthor, secondAuthor] = [openSession('First'), openSession('Second')];
    firstAuthor.edit(editSteps((steps) => moveStep(steps, 2, 0)));
    secondAuthor.edit(setTitle('c', 'Close'));
    await firstAuthor.flush();
    await secondAuthor.flush();
    expect(getStoredTitles()).toBe('Close a b');
    expect(secondAuthor.getState()).toMatchObject({ mergedFrom: 'First', canUndo: false });
  });

  it.each([
    ['mine', setTitle('a', 'Theirs'), 'Mine Also c'],
    ['theirs', setTitle('a', 'Theirs'), 'Theirs Also c'],
    ['mine', editSteps((steps) => removeStep(steps, 'a')), 'Mine Also c'],
    ['theirs', editSteps((steps) => removeStep(steps, 'a')), 'Also c'],
  ] as const)(
    'saves nothing over a conflict until the author picks %s',
    async (preferredSide, theirEdit, expected) => {
      const { openSession, getStoredTitles } = createFixture();
      const [firstAuthor, secondAuthor] = [openSession('First'), openSession('Second')];
      firstAuthor.edit(theirEdit);
      await firstAuthor.flush();
      const before = getStoredTitles();
      secondAuthor.edit(setTitle('a', 'Mine'));
      secondAuthor.edit(setTitle('b', 'Also'));
      expect(await secondAuthor.flush()).toBeNull();
      expect(secondAuthor.getState().status).toMatchObject({ kind: 'conflict', conflicts: ['a'] });
      expect(getStoredTitles()).toBe(before);
      secondAuthor.resolveConflict(preferredSide);
      await secondAuthor.flush();
      expect(getStoredTitles()).toBe(expected);
    },
  );

  it('does not conflict with its own save when the reply was lost', async () => {
    const { openSession, server, getStoredTitles } = createFixture();
    const author = openSession('First');
    server.fault = 'reply';
    author.edit(setTitle('a', 'Gu'));
    await author.flush();
    expect(author.getState().status.kind).toBe('failed');
    server.fault = null;
    author.edit(setTitle('a', 'Guard'));
    await author.flush();
    expect(getStoredTitles()).toBe('Guard b c');
  });

  it('merges edits made offline after a restart', async () => {
    const { openSession, server, getStoredTitles } = createFixture();
    const [firstAuthor, secondAuthor] = [openSession('First'), openSession('Second')];
    server.fault = 'request';
    firstAuthor.edit(setTitle('a', 'Offline'));
    await firstAuthor.flush();
    server.fault = null;
    secondAuthor.edit(setTitle('c', 'Meanwhile'));
    await secondAuthor.flush();
    const restarted = openSession('First', firstAuthor.device.unsavedEdits);
    await restarted.flush();
    expect(getStoredTitles()).toBe('Offline b Meanwhile');
    expect(restarted.device.unsavedEdits).toBeNull();
  });

  it('keeps unsaved edits on the device when someone else publishes first', async () => {
    const { openSession, server } = createFixture();
    const author = openSession('First');
    author.edit(setTitle('a', 'Late'));
    server.published = true;
    await author.flush();
    expect(author.getState().status.kind).toBe('closed');
    expect(author.device.unsavedEdits?.patch.changedSteps).toMatchObject([{ title: 'Late' }]);
  });
});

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

function setUp() {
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
  let ids = 0;

  function open(name: string, kept: UnsavedEdits | null = null) {
    const device = { kept };
    const session = new DraftSession(
      server.draft,
      {
        generateId: () => `save-${ids++}`,
        persistUnsavedEdits: (edits) => (device.kept = edits),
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
      kept,
    );
    return Object.assign(session, { device });
  }
  return { server, open, titles: () => server.draft.content.steps.map((step) => step.title).join(' ') };
}

const withSteps = (change: (steps: Step[]) => Step[]) => (content: InstructionContent) => ({
  ...content,
  steps: change(content.steps),
});
const retitle = (id: string, title: string) =>
  withSteps((steps) => steps.map((step) => (step.id === id ? { ...step, title } : step)));

describe('DraftSession', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('saves by itself, and undoes a burst of typing as one edit', async () => {
    const { open, titles } = setUp();
    const author = open('First');
    for (const title of ['G', 'Gu', 'Guard']) author.edit(retitle('a', title), 'a.title');
    await vi.runAllTimersAsync();
    expect(titles()).toBe('Guard b c');
    author.navigateHistory('undo');
    await vi.runAllTimersAsync();
    expect(titles()).toBe('a b c');
    expect(author.getState()).toMatchObject({ canUndo: false, canRedo: true, status: { kind: 'saved' } });
  });

  it('keeps every step that two authors add, whatever the order of their saves', async () => {
    const turns = fc.array(fc.record({ first: fc.boolean(), at: fc.nat(3), saves: fc.boolean() }), {
      maxLength: 12,
    });
    await fc.assert(
      fc.asyncProperty(turns, async (script) => {
        const { open, server } = setUp();
        const [one, two] = [open('First'), open('Second')];
        for (const [turn, { first, at, saves }] of script.entries()) {
          const author = first ? one : two;
          author.edit(withSteps((steps) => insertStep(steps, at, createStep({ id: `new-${turn}` }))));
          if (saves) await author.flush();
        }
        expect(await one.flush()).not.toBeNull();
        expect(await two.flush()).not.toBeNull();
        const { steps } = server.draft.content;
        expect(steps).toHaveLength(3 + script.length);
        expect(steps).toEqual(linkSequentially(steps));
      }),
      { seed: 5 },
    );
  });

  it('merges a move with an edit, and says whose changes came in', async () => {
    const { open, titles } = setUp();
    const [one, two] = [open('First'), open('Second')];
    one.edit(withSteps((steps) => moveStep(steps, 2, 0)));
    two.edit(retitle('c', 'Close'));
    await one.flush();
    await two.flush();
    expect(titles()).toBe('Close a b');
    expect(two.getState()).toMatchObject({ mergedFrom: 'First', canUndo: false });
  });

  it.each([
    ['mine', retitle('a', 'Theirs'), 'Mine Also c'],
    ['theirs', retitle('a', 'Theirs'), 'Theirs Also c'],
    ['mine', withSteps((steps) => removeStep(steps, 'a')), 'Mine Also c'],
    ['theirs', withSteps((steps) => removeStep(steps, 'a')), 'Also c'],
  ] as const)('saves nothing over a clash until the author picks %s', async (winner, theirEdit, result) => {
    const { open, titles } = setUp();
    const [one, two] = [open('First'), open('Second')];
    one.edit(theirEdit);
    await one.flush();
    const before = titles();
    two.edit(retitle('a', 'Mine'));
    two.edit(retitle('b', 'Also'));
    expect(await two.flush()).toBeNull();
    expect(two.getState().status).toMatchObject({ kind: 'conflict', conflicts: ['a'] });
    expect(titles()).toBe(before);
    two.resolveConflict(winner);
    await two.flush();
    expect(titles()).toBe(result);
  });

  it('does not clash with its own save when the reply was lost', async () => {
    const { open, server, titles } = setUp();
    const author = open('First');
    server.fault = 'reply';
    author.edit(retitle('a', 'Gu'));
    await author.flush();
    expect(author.getState().status.kind).toBe('failed');
    server.fault = null;
    author.edit(retitle('a', 'Guard'));
    await author.flush();
    expect(titles()).toBe('Guard b c');
  });

  it('merges edits made offline after a restart', async () => {
    const { open, server, titles } = setUp();
    const [one, two] = [open('First'), open('Second')];
    server.fault = 'request';
    one.edit(retitle('a', 'Offline'));
    await one.flush();
    server.fault = null;
    two.edit(retitle('c', 'Meanwhile'));
    await two.flush();
    const restarted = open('First', one.device.kept);
    await restarted.flush();
    expect(titles()).toBe('Offline b Meanwhile');
    expect(restarted.device.kept).toBeNull();
  });

  it('keeps unsaved edits on the device when someone else publishes first', async () => {
    const { open, server } = setUp();
    const author = open('First');
    author.edit(retitle('a', 'Late'));
    server.published = true;
    await author.flush();
    expect(author.getState().status.kind).toBe('closed');
    expect(author.device.kept?.patch.changedSteps).toMatchObject([{ title: 'Late' }]);
  });
});

import { describe, expect, it } from 'vitest';
import {
  applyPatch,
  chunkSteps,
  duplicateStep,
  linkSequentially,
  insertStep,
  joinChunks,
  createStep,
  moveStep,
  createPatch,
  removeStep,
  countStoredBytes,
  type Step,
} from '.';

const plain = linkSequentially(['a', 'b', 'c', 'd'].map((id) => createStep({ id })));
const jumping = plain.map((step) => (step.id === 'a' ? { ...step, defaultNext: 'c' } : step));
const links = (steps: Step[]) =>
  steps.map((step) => `${step.order}${step.id}>${step.defaultNext ?? ''}`).join(' ');

describe('rearranging steps', () => {
  it('keeps plain steps leading to whichever comes next', () => {
    expect(links(moveStep(plain, 3, 0))).toBe('1d>a 2a>b 3b>c 4c>');
    expect(links(insertStep(plain, 4, createStep({ id: 'e' })))).toBe('1a>b 2b>c 3c>d 4d>e 5e>');
    expect(links(removeStep(plain, 'b'))).toBe('1a>c 2c>d 3d>');
  });

  it('keeps a jump on its target, even when that is deleted', () => {
    expect(links(moveStep(jumping, 2, 3))).toBe('1a>c 2b>d 3d>c 4c>');
    expect(links(removeStep(jumping, 'c'))).toBe('1a>c 2b>d 3d>');
  });

  it('visits both a step and its copy', () => {
    expect(links(duplicateStep(jumping, 'a', 'x'))).toBe('1a>x 2x>c 3b>c 4c>d 5d>');
  });

  it('sends only the steps that changed', () => {
    const details = { title: 'Check', assetId: null, assetTag: null, assetType: null };
    const after = { details, steps: insertStep(plain, 0, createStep({ id: 'e' })) };
    const patch = createPatch({ details, steps: plain }, after);
    expect(patch.changedSteps.map(({ id }) => id)).toEqual(['e']);
    expect(applyPatch({ details, steps: plain }, patch)).toEqual(after);
  });
});

describe('chunks', () => {
  it('hold 500 steps of the longest text under the document limit, and join only when all are there', () => {
    const steps = linkSequentially(
      Array.from({ length: 500 }, (_, index) => createStep({ id: `s${index}`, body: '油'.repeat(5000) })),
    );
    const chunks = chunkSteps(steps).map((some, index, all) => ({
      id: `c${index}`,
      orgId: 'org',
      instructionId: 'long',
      version: 1,
      published: true,
      index,
      chunkCount: all.length,
      steps: some,
    }));
    expect(Math.max(...chunks.map(countStoredBytes))).toBeLessThan(1024 * 1024);
    expect(joinChunks([...chunks].reverse())).toEqual(steps);
    expect(joinChunks(chunks.slice(1))).toBeNull();
    expect(joinChunks([])).toBeNull();
  });
});

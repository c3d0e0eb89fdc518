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

const sequentialSteps = linkSequentially(['a', 'b', 'c', 'd'].map((id) => createStep({ id })));
const stepsWithJump = sequentialSteps.map((step) => (step.id === 'a' ? { ...step, defaultNext: 'c' } : step));
const formatLinks = (steps: Step[]) =>
  steps.map((step) => `${step.order}${step.id}>${step.defaultNext ?? ''}`).join(' ');

describe('rearranging steps', () => {
  it.each([
    ['moving a step relinks its neighbours', moveStep(sequentialSteps, 3, 0), '1d>a 2a>b 3b>c 4c>'],
    [
      'an appended step follows the last one',
      insertStep(sequentialSteps, 4, createStep({ id: 'e' })),
      '1a>b 2b>c 3c>d 4d>e 5e>',
    ],
    ['removing a step links its neighbours', removeStep(sequentialSteps, 'b'), '1a>c 2c>d 3d>'],
    ['a jump follows its moved target', moveStep(stepsWithJump, 2, 3), '1a>c 2b>d 3d>c 4c>'],
    ['a jump to a removed step is not retargeted', removeStep(stepsWithJump, 'c'), '1a>c 2b>d 3d>'],
    [
      'a step and its duplicate are both visited',
      duplicateStep(stepsWithJump, 'a', 'x'),
      '1a>x 2x>c 3b>c 4c>d 5d>',
    ],
  ])('%s', (_, steps, expected) => {
    expect(formatLinks(steps)).toBe(expected);
  });

  it('sends only the steps that changed', () => {
    const details = { title: 'Check', assetId: null, assetTag: null, assetType: null };
    const after = { details, steps: insertStep(sequentialSteps, 0, createStep({ id: 'e' })) };
    const patch = createPatch({ details, steps: sequentialSteps }, after);
    expect(patch.changedSteps.map(({ id }) => id)).toEqual(['e']);
    expect(applyPatch({ details, steps: sequentialSteps }, patch)).toEqual(after);
  });
});

describe('chunks', () => {
  const steps = linkSequentially(
    Array.from({ length: 500 }, (_, index) => createStep({ id: `s${index}`, body: '油'.repeat(5000) })),
  );
  const chunks = chunkSteps(steps).map((group, index, groups) => ({
    id: `c${index}`,
    orgId: 'org',
    instructionId: 'long',
    version: 1,
    formatVersion: 1 as const,
    published: true,
    index,
    chunkCount: groups.length,
    steps: group,
  }));

  it('stay under the document limit for 500 steps of the longest text', () => {
    expect(Math.max(...chunks.map(countStoredBytes))).toBeLessThan(1024 * 1024);
  });

  it('join in index order', () => {
    expect(joinChunks([...chunks].reverse())).toEqual(steps);
  });

  it('do not join if one is missing', () => {
    expect(joinChunks(chunks.slice(1))).toBeNull();
  });
});

import { parseTar } from 'nanotar';
import { beforeAll, expect, test } from 'vitest';
import type { DomainCorpus } from './class-bigrams';
import { buildModelArchive } from './model-files';
import { parseNgramFst, type NgramFst } from './ngram-fst';

const CORPUS: DomainCorpus = {
  templates: ['grease {part}'],
  wordClasses: { part: ['gasket', 'strain er', 'notadictionaryword'] },
};

async function readLanguageModel(corpus?: DomainCorpus) {
  const files = parseTar(await buildModelArchive([], corpus));
  return Buffer.from(files.find(({ name }) => name.endsWith('Gr.fst'))!.data!);
}

/** The probability that the model lists for `word` after `previousWord`, or with no history. */
function getProbability({ states, wordIds }: NgramFst, word: string, previousWord?: string) {
  const previousWordId = previousWord ? wordIds.get(previousWord) : null;
  const state = states.find(({ lastWordId }) => lastWordId === previousWordId)!;
  return Math.exp(-state.costs[state.wordIds.indexOf(wordIds.get(word)!)]!);
}

let generalBytes: Buffer;
let generalModel: NgramFst;
let adaptedModel: NgramFst;
beforeAll(async () => {
  generalBytes = await readLanguageModel();
  generalModel = parseNgramFst(generalBytes);
  adaptedModel = parseNgramFst(await readLanguageModel(CORPUS));
}, 120_000);

test('an unchanged model serialises to the original bytes', () => {
  expect(generalModel.serialize(generalModel.states).equals(generalBytes)).toBe(true);
});

test.each([
  ['grease', 'gasket'],
  ['grease', 'strain'],
  ['strain', 'er'],
])('"%s %s" from the corpus becomes probable', (previousWord, word) => {
  expect(getProbability(adaptedModel, word, previousWord)).toBeGreaterThan(0.4);
});

test('a word outside the corpus keeps a share of its probability', () => {
  const ratio = getProbability(adaptedModel, 'violin') / getProbability(generalModel, 'violin');
  expect(ratio).toBeCloseTo(0.2);
});

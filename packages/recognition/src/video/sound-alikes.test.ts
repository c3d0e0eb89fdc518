import { expect, test } from 'vitest';
import { restoreTradeTerms, toDictionaryWords } from './sound-alikes';

test('the two words that stand for a trade term become that term, with their combined time', () => {
  const words = `the ${toDictionaryWords('impeller')} turns`
    .split(' ')
    .map((text, index) => ({ text, startSec: index, endSec: index + 1 }));
  expect(restoreTradeTerms(words)).toEqual([
    { text: 'the', startSec: 0, endSec: 1 },
    { text: 'impeller', startSec: 1, endSec: 3 },
    { text: 'turns', startSec: 3, endSec: 4 },
  ]);
});

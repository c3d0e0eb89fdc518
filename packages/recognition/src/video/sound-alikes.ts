import type { TimedText } from './transcript.types';

/** Trade terms that the speech model's dictionary lacks, each with two words that it has and that sound the same. */
const SOUND_ALIKES = new Map(
  Object.entries({
    accumulator: 'accumulate er',
    alternator: 'alternate er',
    bushing: 'bush ing',
    caliper: 'cali per',
    capacitor: 'capacity er',
    contactor: 'contact er',
    crankcase: 'crank case',
    depressurize: 'de pressurize',
    encoder: 'en coder',
    evaporator: 'evaporate er',
    exchanger: 'exchange er',
    idler: 'idle er',
    impeller: 'im peller',
    inverter: 'invert er',
    isolator: 'isolate er',
    multimeter: 'multi meter',
    reducer: 'reduce er',
    resistor: 'resist er',
    separator: 'separate er',
    solenoid: 'sole annoyed',
    stator: 'state er',
    strainer: 'strain er',
    tensioner: 'tension er',
    thermocouple: 'thermo couple',
    unscrew: 'un screw',
  }),
);
const TERMS_BY_SOUND_ALIKE = new Map([...SOUND_ALIKES].map(([term, soundAlike]) => [soundAlike, term]));

/** The words that the decoder outputs for `term`. */
export function toDictionaryWords(term: string): string {
  return SOUND_ALIKES.get(term) ?? term;
}

/** Replaces each pair of `words` that stands for a trade term with that term. */
export function restoreTradeTerms(words: readonly TimedText[]): TimedText[] {
  const result: TimedText[] = [];
  for (const word of words) {
    const previous = result.at(-1);
    const term = TERMS_BY_SOUND_ALIKE.get(`${previous?.text} ${word.text}`);
    if (previous && term)
      result.splice(-1, 1, { text: term, startSec: previous.startSec, endSec: word.endSec });
    else result.push(word);
  }
  return result;
}

import { WORD_CLASSES } from './maintenance-vocabulary';

const EXPANSIONS_PER_TEMPLATE = 600;

/** `{name}` stands for an entry of that word class. */
const TEMPLATES = [
  '{verb} {determiner} {part}',
  '{verb} {determiner} {part} {adverb}',
  '{verb} {determiner} {modifier} {part}',
  '{verb} {determiner} {part} {preposition} {determiner} {part}',
  '{verb} {determiner} {modifier} {part} {preposition} {determiner} {part}',
  '{verb} {determiner} {part} with a {tool}',
  '{verb} it {adverb} with your {tool}',
  '{verb} the {substance} {preposition} {determiner} {part}',
  '{verb} {substance} {preposition} {determiner} {part}',
  '{verb} the {quantity} {preposition} {determiner} {modifier} {part}',
  '{phrasalVerb} {determiner} {part} and {verb} them',
  '{phrasalVerb} the {substance} {quantity}',
  '{opener} {verb} {determiner} {part}',
  '{opener} {phrasalVerb} {determiner} {modifier} {part}',
  '{conjunction} the {part} {copula} {state}',
  '{verb} the {part} {conjunction} the {quantity} {copula} {state}',
  '{subject} {copula} {state}',
  '{beforeGerund} {gerund} {determiner} {part}',
  '{beforeNumber} {number} {unit}',
  'it {copula} between {number} and {number} {unit}',
  '{remark}',
];

/** A synthetic corpus from which the decoder estimates a bigram language model of maintenance speech. */
export function buildMaintenancePhrases(): string[] {
  // A Lehmer generator with a fixed seed, so that every transcription uses the same model.
  let state = 1;
  function pickWord(_placeholder: string, className: keyof typeof WORD_CLASSES): string {
    state = (state * 48_271) % 2_147_483_647;
    const words = WORD_CLASSES[className];
    return words[state % words.length] ?? '';
  }
  return TEMPLATES.flatMap((template) =>
    Array.from({ length: EXPANSIONS_PER_TEMPLATE }, () => template.replace(/\{(\w+)\}/g, pickWord)),
  );
}

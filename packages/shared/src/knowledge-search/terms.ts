import { stemmer } from 'stemmer';
import { splitSearchWords } from '../core';

const MAX_TERM_LENGTH = 8;
const MIN_PREFIX_LENGTH = 2;
const MAX_QUERY_WORD_COUNT = 6;

const STOP_WORDS = new Set(
  `a an and are as at be by do for from how i if in is it its of on or that the this to was what with you your
  في من على الى عن`.split(/\s+/),
);

export interface ParsedQuery {
  stems: string[];
  terms: string[];
  bigrams: string[];
}

/** The common prefix of a word's forms: `supply`, `supplies` and `supplied` all give `suppl`. */
export function stemWord(word: string): string {
  if (/^[a-z]{4,}$/.test(word)) return stemmer(word).replace(/(?<=.{3})[eiy]$/, '');
  // Arabic attaches the definite article to the word.
  return word.replace(/^[وب]?ال(?=.{3})/, '');
}

/** The index key of a stem. Truncation bounds the index size; snippet matching removes false positives. */
export function toTerm(stem: string): string {
  return /^\d/.test(stem) ? stem : [...stem].slice(0, MAX_TERM_LENGTH).join('');
}

/** Keys for adjacent terms, which rank `6205-2RS` above a text that has its parts in different sentences. */
export function buildBigrams(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]}_${term}`);
}

export function buildPrefixes(word: string): string[] {
  const letters = [...toTerm(word)];
  return letters.map((_, index) => letters.slice(0, index + 1).join('')).slice(MIN_PREFIX_LENGTH - 1);
}

export function splitIndexWords(text: string): string[] {
  return splitSearchWords(text).filter((word) => !STOP_WORDS.has(word));
}

export function parseQuery(text: string): ParsedQuery {
  const stems = splitIndexWords(text).slice(0, MAX_QUERY_WORD_COUNT).map(stemWord);
  const terms = stems.map(toTerm);
  return {
    stems: [...new Set(stems)],
    terms: [...new Set(terms)],
    bigrams: [...new Set(buildBigrams(terms))],
  };
}

export function matchesStem(word: string, stem: string): boolean {
  if (stem.length < MIN_PREFIX_LENGTH) return word === stem;
  return word.startsWith(stem) || stemWord(word).startsWith(stem);
}

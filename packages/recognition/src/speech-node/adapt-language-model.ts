import { estimateBigrams, type DomainCorpus, type WordDistribution } from './class-bigrams';
import { parseNgramFst, type NgramState } from './ngram-fst';

/** The share of all speech that the domain model accounts for. */
const DOMAIN_WEIGHT = 0.8;
/** The share of the domain model that is reserved for word pairs which its corpus lacks. */
const UNSEEN_BIGRAM_WEIGHT = 0.1;
/** Keeps the general model's predictions possible after a word that is typical of the domain. */
const MAX_DOMAIN_WEIGHT = 0.9;

/** Adds the `wordIds` that `state` lacks, with the probability that it gives them by backing off to `unigrams`. */
function addArcs(state: NgramState, wordIds: Iterable<number>, unigrams: WordDistribution): NgramState {
  const costsById = new Map(Array.from(state.wordIds, (wordId, index) => [wordId, state.costs[index]]));
  const allIds = Int32Array.from(new Set([...state.wordIds, ...wordIds])).sort();
  const getCost = (wordId: number): number =>
    costsById.get(wordId) ?? state.backoffCost - Math.log(unigrams.get(wordId) ?? 0);
  return { ...state, wordIds: allIds, costs: Float32Array.from(allIds, getCost) };
}

function interpolateCost(generalCost: number, domainProbability: number, domainWeight: number): number {
  return -Math.log((1 - domainWeight) * Math.exp(-generalCost) + domainWeight * domainProbability);
}

/** Interpolates the general language model in `fstBytes` with a bigram model of `corpus`, in the same format. */
export function adaptLanguageModel(fstBytes: Buffer, corpus: DomainCorpus): Buffer {
  const fst = parseNgramFst(fstBytes);
  const domain = estimateBigrams(corpus, fst.wordIds);
  const generalUnigrams: WordDistribution = new Map();

  function adaptUnigrams(state: NgramState): NgramState {
    const costs = state.costs.map((cost, index) => {
      const wordId = state.wordIds[index] ?? 0;
      generalUnigrams.set(wordId, Math.exp(-cost));
      return interpolateCost(cost, domain.unigrams.get(wordId) ?? 0, DOMAIN_WEIGHT);
    });
    return { ...state, costs };
  }

  /** The posterior probability that speech which contains `wordId` belongs to the domain. */
  function computeDomainWeight(wordId: number): number {
    const domainMass = DOMAIN_WEIGHT * (domain.unigrams.get(wordId) ?? 1);
    return Math.min(
      MAX_DOMAIN_WEIGHT,
      domainMass / (domainMass + (1 - DOMAIN_WEIGHT) * (generalUnigrams.get(wordId) ?? 1)),
    );
  }

  function adaptState(generalState: NgramState): NgramState {
    const { lastWordId, historyLength } = generalState;
    if (lastWordId === null) return adaptUnigrams(generalState);
    const bigrams = domain.bigrams.get(lastWordId);
    if (!bigrams) return generalState;

    // A longer history reaches the domain's bigrams by backing off to its last word.
    const isBigramState = historyLength === 1;
    const state = isBigramState ? addArcs(generalState, bigrams.keys(), generalUnigrams) : generalState;
    const weight = computeDomainWeight(lastWordId);
    const costs = state.costs.map((cost, index) => {
      const wordId = state.wordIds[index] ?? 0;
      const probability =
        (1 - UNSEEN_BIGRAM_WEIGHT) * (bigrams.get(wordId) ?? 0) +
        UNSEEN_BIGRAM_WEIGHT * (domain.unigrams.get(wordId) ?? 0);
      return interpolateCost(cost, probability, weight);
    });
    const backoffCost = interpolateCost(state.backoffCost, isBigramState ? UNSEEN_BIGRAM_WEIGHT : 1, weight);
    return { ...state, costs, backoffCost };
  }

  return fst.serialize(fst.states.map(adaptState));
}

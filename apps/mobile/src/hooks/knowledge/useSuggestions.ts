import {
  acceptSuggestion,
  discardSuggestion,
  generateSuggestions,
  type Suggestion,
} from '@nearhand/shared/knowledge';
import { invokeOperation } from '../../services/invoke-operation';
import { createSuggestionsSource } from '../../services/knowledge/knowledge.api';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

/** Each function rejects with an `AppError`. */
export interface ItemSuggestions {
  suggestions: Live<Suggestion[]>;
  generateSuggestions: () => Promise<unknown>;
  acceptSuggestion: (suggestionId: string) => Promise<{ instructionId: string }>;
  discardSuggestion: (suggestionId: string) => Promise<void>;
}

/** For authors and admins only. */
export function useSuggestions(itemId: string): ItemSuggestions {
  return {
    suggestions: useLive(createSuggestionsSource(useMember().orgId, itemId)),
    generateSuggestions: () => invokeOperation(generateSuggestions, { itemId }),
    acceptSuggestion: (suggestionId) => invokeOperation(acceptSuggestion, { suggestionId }),
    discardSuggestion: (suggestionId) => invokeOperation(discardSuggestion, { suggestionId }),
  };
}

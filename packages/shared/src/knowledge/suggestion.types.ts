import type { StepInput } from '../instructions';
import type { SourceLocation } from './knowledge.schema';

/** An extracted step and its location in the source. `goto` and `next` are 1-based; null finishes the run. */
export interface SuggestedStep extends SourceLocation {
  title: string;
  body: string;
  input: StepInput;
  branches: { condition: string; goto: number | null }[];
  next: number | null;
}

export interface Procedure {
  /** Null when the source has no heading for it. */
  title: string | null;
  steps: SuggestedStep[];
}

export interface IllustratedStep extends SuggestedStep {
  stillKey: string | null;
}

/** `knowledgeSuggestions/{id}`, written only by the server and read by authors and admins. */
export interface Suggestion {
  id: string;
  orgId: string;
  itemId: string;
  /** The item's revision when the suggestion was generated. */
  itemRevision: number;
  /** 0 for the most useful suggestion. */
  rank: number;
  title: string;
  steps: IllustratedStep[];
  /** The draft created from it, or null until it is accepted. */
  instructionId: string | null;
}

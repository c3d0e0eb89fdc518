/** The speech that the active screen accepts. */
export interface Vocabulary {
  /** The labels of its controls. */
  phrases: readonly string[];
  acceptsNumbers: boolean;
  /** Speech that matches no phrase is accepted as free text. */
  acceptsDictation: boolean;
}

export type VoiceInput =
  | { kind: 'command'; phrase: string }
  | { kind: 'number'; value: number }
  | { kind: 'dictation'; text: string };

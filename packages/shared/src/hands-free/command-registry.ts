import { interpretTranscript } from './interpret-transcript';
import type { Vocabulary, VoiceInput } from './voice.types';

/** The input that a handler receives: one phrase, any number, or free text. */
export type VoiceTrigger = { kind: 'command'; phrase: string } | { kind: 'number' } | { kind: 'dictation' };

interface Registration {
  trigger: VoiceTrigger;
  /** Only registrations with the highest priority are active, so a dialog disables the screen below it. */
  priority: number;
  handleInput(input: VoiceInput): void;
}

export interface CommandRegistry {
  /** Returns the function that removes the registration. */
  register(registration: Registration): () => void;
  getVocabulary(): Vocabulary;
  /** Calls the handler that matches `transcript` and returns its input, or returns null if none matches. */
  dispatchTranscript(transcript: string): VoiceInput | null;
}

function matchesTrigger(trigger: VoiceTrigger, input: VoiceInput): boolean {
  if (trigger.kind === 'command' && input.kind === 'command') return trigger.phrase === input.phrase;
  return trigger.kind === input.kind;
}

/** Derives the vocabulary from the mounted controls, so no separate list of commands exists. */
export function createCommandRegistry(): CommandRegistry {
  const registrations = new Set<Registration>();

  function getActiveRegistrations(): Registration[] {
    const highestPriority = Math.max(...[...registrations].map(({ priority }) => priority));
    return [...registrations].filter(({ priority }) => priority === highestPriority);
  }

  function getVocabulary(): Vocabulary {
    const triggers = getActiveRegistrations().map(({ trigger }) => trigger);
    return {
      phrases: triggers.flatMap((trigger) => (trigger.kind === 'command' ? [trigger.phrase] : [])),
      acceptsNumbers: triggers.some(({ kind }) => kind === 'number'),
      acceptsDictation: triggers.some(({ kind }) => kind === 'dictation'),
    };
  }

  return {
    getVocabulary,
    register(registration) {
      registrations.add(registration);
      return () => registrations.delete(registration);
    },
    dispatchTranscript(transcript) {
      const input = interpretTranscript(transcript, getVocabulary());
      if (!input) return null;
      getActiveRegistrations()
        .find(({ trigger }) => matchesTrigger(trigger, input))
        ?.handleInput(input);
      return input;
    },
  };
}

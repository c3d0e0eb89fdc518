import type { VoiceInput, VoiceTrigger } from '@nearhand/shared/hands-free';
import { createContext, useContext, useEffect, useEffectEvent, useMemo } from 'react';
import { voiceSession } from '../../services/hands-free/voice-session';

/** Raised by a dialog, so that only its own controls accept voice input. */
export const VoicePriorityContext = createContext(0);

const NUMBER_TRIGGER: VoiceTrigger = { kind: 'number' };
const DICTATION_TRIGGER: VoiceTrigger = { kind: 'dictation' };

function useVoiceTrigger(trigger: VoiceTrigger | null, onInput: (input: VoiceInput) => void): void {
  const priority = useContext(VoicePriorityContext);
  const handleInput = useEffectEvent(onInput);
  useEffect(() => {
    if (!trigger) return;
    return voiceSession.registry.register({ trigger, priority, handleInput: (input) => handleInput(input) });
  }, [trigger, priority]);
}

export function useVoiceCommand(phrase: string, isEnabled: boolean, onCommand: () => unknown): void {
  const trigger = useMemo<VoiceTrigger>(() => ({ kind: 'command', phrase }), [phrase]);
  useVoiceTrigger(isEnabled ? trigger : null, () => onCommand());
}

export function useSpokenNumber(onNumber: (value: number) => void): void {
  useVoiceTrigger(NUMBER_TRIGGER, (input) => input.kind === 'number' && onNumber(input.value));
}

export function useDictation(onText: (text: string) => void): void {
  useVoiceTrigger(DICTATION_TRIGGER, (input) => input.kind === 'dictation' && onText(input.text));
}

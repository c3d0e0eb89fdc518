import { useSyncExternalStore } from 'react';
import { voiceSession, type VoiceState } from '../../services/hands-free/voice-session';

export function useVoiceState(): VoiceState {
  return useSyncExternalStore(voiceSession.subscribe, voiceSession.getState);
}

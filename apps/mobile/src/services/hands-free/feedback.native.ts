import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Acknowledges a voice command. */
export function playFeedback(): void {
  // Rejects on headsets without a vibration motor, where the on-screen confirmation remains.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}

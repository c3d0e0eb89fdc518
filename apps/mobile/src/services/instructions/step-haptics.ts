import * as Haptics from 'expo-haptics';

const HAPTICS = {
  stepChanged: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  inputMissing: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  runCompleted: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playStepHaptic(event: keyof typeof HAPTICS): void {
  // Rejects on a device without a vibrator, which must not interrupt the run.
  HAPTICS[event]().catch(() => undefined);
}

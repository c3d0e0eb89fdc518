import type { Unsubscribe } from '@nearhand/shared/marks';
import { DeviceMotion } from 'expo-sensors';

/** Reports the magnitude of the device's rotation rate every `intervalMs`. Silent without a gyroscope. */
export function subscribeToRotationRate(
  intervalMs: number,
  listener: (degreesPerSecond: number) => void,
): Unsubscribe {
  DeviceMotion.setUpdateInterval(intervalMs);
  const subscription = DeviceMotion.addListener(({ rotationRate }) => {
    if (rotationRate) listener(Math.hypot(rotationRate.alpha, rotationRate.beta, rotationRate.gamma));
  });
  return () => subscription.remove();
}

import type { Unsubscribe } from '@nearhand/shared/marks';

/** Uses the DOM event, because expo-sensors' `DeviceMotion.addListener` throws in a browser. */
export function subscribeToRotationRate(
  intervalMs: number,
  listener: (degreesPerSecond: number) => void,
): Unsubscribe {
  let lastReportTime = -Infinity;
  const handleMotion = ({ rotationRate, timeStamp }: DeviceMotionEvent): void => {
    if (!rotationRate || timeStamp - lastReportTime < intervalMs) return;
    lastReportTime = timeStamp;
    listener(Math.hypot(rotationRate.alpha ?? 0, rotationRate.beta ?? 0, rotationRate.gamma ?? 0));
  };
  window.addEventListener('devicemotion', handleMotion);
  return () => window.removeEventListener('devicemotion', handleMotion);
}

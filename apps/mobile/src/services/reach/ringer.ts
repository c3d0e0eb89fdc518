import { Vibration } from 'react-native';
import ringback from '../../../assets/sounds/ringback.wav';
import ringtone from '../../../assets/sounds/ringtone.wav';
import { loopSound } from './loop-sound';
import { RING_REPEAT_MS, RING_VIBRATION } from './ring-pattern';

/** Each plays until the returned function is called. */
export function startRinging(): () => void {
  const stopSound = loopSound(ringtone);
  const buzz = (): void => Vibration.vibrate(RING_VIBRATION);
  const timer = setInterval(buzz, RING_REPEAT_MS);
  buzz();
  return () => {
    clearInterval(timer);
    Vibration.cancel();
    stopSound();
  };
}

export function startRingback(): () => void {
  return loopSound(ringback);
}

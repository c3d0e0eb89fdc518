import { Vibration } from 'react-native';
import ringback from '../../../assets/sounds/ringback.wav';
import ringtone from '../../../assets/sounds/ringtone.wav';
import { playLoopedSound } from './play-looped';
import { RING_VIBRATION_PATTERN } from './ring-pattern';

const VIBRATION_INTERVAL_MS = 3000;

/** Plays the ringtone and vibrates until the returned function is called. */
export function startRingtone(): () => void {
  const stopSound = playLoopedSound(ringtone);
  Vibration.vibrate(RING_VIBRATION_PATTERN);
  const timer = setInterval(() => Vibration.vibrate(RING_VIBRATION_PATTERN), VIBRATION_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    Vibration.cancel();
    stopSound();
  };
}

/** Plays the caller's ringback tone until the returned function is called. */
export function startRingback(): () => void {
  return playLoopedSound(ringback);
}

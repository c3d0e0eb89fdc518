import * as Device from 'expo-device';
import { Platform } from 'react-native';

/** On RealWear, the system recognizer (WearHF) owns the microphone and clicks the control that was named. */
export function isRealWearDevice(): boolean {
  return Platform.OS === 'android' && /realwear/i.test(`${Device.manufacturer} ${Device.brand}`);
}

/** Removes the characters that delimit WearHF directives and their arguments. */
function escapeDirectiveArgument(phrase: string): string {
  return phrase.replace(/[|,:]/g, ' ');
}

/** Returns WearHF directives on RealWear, and the plain `phrase` for screen readers on every other device. */
export function buildControlLabel(phrase: string): string {
  if (!isRealWearDevice()) return phrase;
  return `hf_make_clickable|hf_no_overlay|hf_commands:${escapeDirectiveArgument(phrase)}`;
}

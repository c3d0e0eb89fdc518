import type { Language } from '@nearhand/shared/i18n';

/** Stored per device, so a headset stays in hands-free mode for every user. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark' | 'highContrast';
  textScale: number;
  reducedMotion: boolean;
  language: Language;
  handsFree: boolean;
  lowBandwidth: boolean;
  /** Per-user consent, reset on sign-out. */
  shareLocation: boolean;
}

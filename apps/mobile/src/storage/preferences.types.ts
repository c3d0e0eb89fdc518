import type { Language } from '@nearhand/shared/i18n';

/** They belong to the device: a headset stays hands-free whoever wears it. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark' | 'highContrast';
  textScale: number;
  reducedMotion: boolean;
  language: Language;
  handsFree: boolean;
  lowBandwidth: boolean;
  /** A person's own consent, so signing out turns it off. */
  shareLocation: boolean;
}

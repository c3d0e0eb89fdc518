import type { ScreenName } from '../params.types';
import type { ScreenLoader } from '../route.types';

const SCREEN_NAMES = [
  'Assets',
  'Scan',
  'AssetDetail',
  'Runner',
  'RunSummary',
  'Contacts',
  'Call',
  'CallSummary',
] as const;

/** While hands-free mode is on, these replace the touch screens at the same URLs. */
export const handsFreeScreens: Partial<Record<ScreenName, ScreenLoader>> = Object.fromEntries(
  SCREEN_NAMES.map((name) => [name, async () => (await import('../../screens')).HEADSET_SCREENS[name]]),
);

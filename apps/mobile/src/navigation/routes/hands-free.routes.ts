import type { ScreenName } from '../params.types';
import type { ScreenLoader } from '../route.types';

/** While hands-free mode is on, these take the place of the touch screens, at the same URLs. */
export const handsFreeScreens: Partial<Record<ScreenName, ScreenLoader>> = {};

import { useAppSelector } from '../hooks/useStore';
import type { ScreenName } from './params.types';
import type { ScreenLoader } from './route.types';
import { handsFreeScreens } from './routes/hands-free.routes';

/** The headset version of a screen, if it has one and the mode is on. It needs no header or tab bar. */
export function useHandsFreeScreen(name: ScreenName | undefined): ScreenLoader | undefined {
  const handsFree = useAppSelector((state) => state.preferences.handsFree);
  return handsFree && name ? handsFreeScreens[name] : undefined;
}

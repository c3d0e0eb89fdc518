import { useAppSelector } from '../hooks/useStore';
import type { ScreenName } from './params.types';
import type { ScreenLoader } from './route.types';
import { handsFreeScreens } from './routes/hands-free.routes';

/** Returns the loader of the hands-free variant of screen `name`, if the mode is on and one exists. */
export function useHandsFreeScreen(name: ScreenName | undefined): ScreenLoader | undefined {
  const handsFree = useAppSelector((state) => state.preferences.handsFree);
  return handsFree && name ? handsFreeScreens[name] : undefined;
}

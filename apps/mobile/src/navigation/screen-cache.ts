import type { ComponentType } from 'react';
import { AssetsScreen } from '../screens/assets/AssetsScreen';
import { ROUTES } from './all-routes';
import type { ScreenLoader } from './route.types';
import { handsFreeScreens } from './routes/hands-free.routes';

/** Home is part of the start-up script. */
const loadedScreens = new Map<ScreenLoader, ComponentType>([[ROUTES.Assets.load, AssetsScreen]]);

export function getLoadedScreen(load: ScreenLoader): ComponentType | undefined {
  return loadedScreens.get(load);
}

export async function loadScreen(load: ScreenLoader): Promise<void> {
  loadedScreens.set(load, await load());
}

/** A preloaded screen renders at once, without its loading state. */
export function preloadScreens(): void {
  const loaders = [...Object.values(ROUTES).map(({ load }) => load), ...Object.values(handsFreeScreens)];
  Promise.all(loaders.map(loadScreen)).catch(console.warn);
}

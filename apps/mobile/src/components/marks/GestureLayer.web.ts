import { lazy } from 'react';

/** Lazy loading keeps react-native-gesture-handler out of the browser's start-up bundle. */
export const GestureLayer = lazy(async () => ({
  default: (await import('./CanvasGestures')).CanvasGestures,
}));

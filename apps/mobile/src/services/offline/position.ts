import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { resolveOrNull } from './resolve-or-null';

const MAX_POSITION_AGE_MS = 120_000;
/** Indoors, a fix may never arrive. */
const POSITION_TIMEOUT_MS = 4000;

export interface Position {
  lat: number;
  lng: number;
}

async function requestPosition(): Promise<Position> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Resolves with null if no position is available within POSITION_TIMEOUT_MS. */
export function readPosition(): Promise<Position | null> {
  return resolveOrNull(requestPosition(), POSITION_TIMEOUT_MS);
}

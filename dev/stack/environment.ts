import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..', '..');
export const DEV_APP_DIRECTORY = join(ROOT_DIRECTORY, 'dev');

/** Keeps Expo and the Google libraries from looking for the internet or a cloud metadata server. */
export const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** Something that the person at the terminal can put right. It is printed without a stack trace. */
export class SetupError extends Error {}

import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..', '..');
export const DEV_APP_DIRECTORY = join(ROOT_DIRECTORY, 'dev');
export const PRODUCTION_APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');

/** Selects the entry point of the app or the functions: the one in dev/, or the one that ships. */
export type EntryPoint = 'development' | 'production';

/** Stops Expo and the Google client libraries from contacting the internet or a cloud metadata server. */
export const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** A missing prerequisite or busy port. Its message is printed without a stack trace. */
export class SetupError extends Error {}

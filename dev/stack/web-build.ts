import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { exportWebApp, TREE_SHAKING_ENV } from '../../apps/mobile/embedded/export-web-app';
import { LOOPBACK, PROJECT_ID } from './addresses';
import { DEV_APP_DIRECTORY, OFFLINE_ENV, PRODUCTION_APP_DIRECTORY, type EntryPoint } from './environment';
import { registerCleanup } from './lifetime';

/** Build settings under which the production entry uses the emulators' project. */
export const PRODUCTION_BUILD_ENV = {
  ...OFFLINE_ENV,
  EXPO_PUBLIC_FIREBASE_CONFIG: JSON.stringify({
    projectId: PROJECT_ID,
    apiKey: 'test',
    authDomain: LOOPBACK,
  }),
};

const PROJECT_DIRECTORIES = { development: DEV_APP_DIRECTORY, production: PRODUCTION_APP_DIRECTORY };

/** Separate from the output of `npm run build:web`, so a build for the emulators is never deployed. */
export function getTestExportDirectory(entryPoint: EntryPoint, platform = 'web'): string {
  return join(PROJECT_DIRECTORIES[entryPoint], 'dist', `test-${platform}`);
}

export function exportWebForTests(entryPoint: EntryPoint): Promise<void> {
  const outputDirectory = getTestExportDirectory(entryPoint);
  return entryPoint === 'production'
    ? exportWebApp(PRODUCTION_APP_DIRECTORY, outputDirectory, {
        ...PRODUCTION_BUILD_ENV,
        ...TREE_SHAKING_ENV,
      })
    : exportWebApp(DEV_APP_DIRECTORY, outputDirectory, OFFLINE_ENV, ['--no-minify']);
}

export async function serveWeb(directory: string, port: number): Promise<void> {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true }));
  await once(server.listen(port, LOOPBACK), 'listening');
  registerCleanup(async () => server.close().closeAllConnections());
}

import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { bundleFunctions } from '../../apps/functions/bundle';
import { startBroker } from '../stand-ins/start-broker';
import { startFileStore } from '../stand-ins/start-file-store';
import { startInbox } from '../stand-ins/start-inbox';
import { startPushRecorder } from '../stand-ins/start-push-recorder';
import type { StackConfig } from '../stand-ins/stand-in.types';
import { startEmulators } from './emulators';
import { OFFLINE_ENV, ROOT_DIRECTORY } from './environment';
import { registerCleanup } from './lifetime';

/** The stand-ins, then the emulators with the functions' dev entry pointed at them. */
export async function startBackend(
  config: StackConfig,
  { persistData }: { persistData: boolean },
): Promise<void> {
  if (!persistData) await rm(config.dataDirectory, { recursive: true, force: true });
  await mkdir(config.dataDirectory, { recursive: true });

  const settings: Record<string, string> = {
    ...OFFLINE_ENV,
    APP_URL: `http://${config.host}:${config.ports.web}`,
    ORGANISATION_CREATORS: '@founders.test',
  };
  for (const start of [startInbox, startFileStore, startBroker, startPushRecorder]) {
    const standIn = await start(config);
    registerCleanup(standIn.stop);
    Object.assign(settings, standIn.settings);
  }

  // Under the functions' workspace, where Node finds their dependencies.
  const functionsDirectory = join(ROOT_DIRECTORY, 'apps/functions/dist', basename(config.dataDirectory));
  await rm(functionsDirectory, { recursive: true, force: true });
  await bundleFunctions(join(ROOT_DIRECTORY, 'dev/functions/index.ts'), functionsDirectory);
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${JSON.stringify(value)}\n`);
  await writeFile(join(functionsDirectory, '.env.local'), lines.join(''));
  await startEmulators(config, functionsDirectory, persistData);
}

import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { bundleFunctions } from '../../apps/functions/bundle';
import type { RunningStandIn, StackConfig } from '../stand-ins/stand-in.types';
import { startBroker } from '../stand-ins/start-broker';
import { startFileStore } from '../stand-ins/start-file-store';
import { startInbox } from '../stand-ins/start-inbox';
import { startPushRecorder } from '../stand-ins/start-push-recorder';
import { startEmulators } from './emulators';
import { OFFLINE_ENV, ROOT_DIRECTORY, SetupError } from './environment';
import { registerCleanup } from './lifetime';

type Settings = Record<string, string | undefined>;
type StandInStarter = (config: StackConfig) => Promise<RunningStandIn>;

const SERVER_SETTING_PATTERN = /^(FILES|MQTT|TURN|STUN)_/;

function formatEnvFile(settings: Settings): string {
  return Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

async function startStandIns(config: StackConfig, starters: StandInStarter[]): Promise<Settings> {
  await mkdir(config.dataDirectory, { recursive: true });
  const settings = {
    APP_URL: `http://${config.host}:${config.ports.web}`,
    ORGANISATION_CREATORS: '@founders.test',
  };
  for (const startStandIn of starters) {
    const standIn = await startStandIn(config);
    registerCleanup(standIn.stop);
    Object.assign(settings, standIn.settings);
  }
  return settings;
}

/** Starts the stand-ins, then the emulators with the functions' dev entry. */
export async function startBackend(
  config: StackConfig,
  { persistData }: { persistData: boolean },
): Promise<void> {
  if (!persistData) await rm(config.dataDirectory, { recursive: true, force: true });
  const settings = await startStandIns(config, [startInbox, startFileStore, startBroker, startPushRecorder]);

  // The output stays inside the functions workspace, so Node resolves its dependencies.
  const functionsDirectory = join(ROOT_DIRECTORY, 'apps/functions/dist', basename(config.dataDirectory));
  await rm(functionsDirectory, { recursive: true, force: true });
  await bundleFunctions(join(ROOT_DIRECTORY, 'dev/functions/index.ts'), functionsDirectory);
  await writeFile(join(functionsDirectory, '.env.local'), formatEnvFile({ ...OFFLINE_ENV, ...settings }));
  await startEmulators(config, functionsDirectory, persistData);
}

/** Starts the emulators with an installed production build of the functions, and real servers from the environment. */
export async function startProductionBackend(config: StackConfig): Promise<void> {
  const functionsDirectory = process.env.PRODUCTION_FUNCTIONS_DIRECTORY;
  if (!functionsDirectory) {
    throw new SetupError('Set PRODUCTION_FUNCTIONS_DIRECTORY to an installed copy of the built functions.');
  }
  await rm(config.dataDirectory, { recursive: true, force: true });
  const serverSettings = Object.entries(process.env).filter(([name]) => SERVER_SETTING_PATTERN.test(name));
  const settings = { ...(await startStandIns(config, [startInbox])), ...Object.fromEntries(serverSettings) };

  const secrets = { NEARHAND_SETTINGS: formatEnvFile(settings) };
  await writeFile(join(functionsDirectory, '.secret.local'), formatEnvFile(secrets));
  await writeFile(join(functionsDirectory, '.env.local'), formatEnvFile(OFFLINE_ENV));
  await startEmulators(config, functionsDirectory, false);
}

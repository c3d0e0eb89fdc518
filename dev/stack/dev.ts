// `npm run dev [-- --lan]`: the whole product on this computer, with a demo plant in it.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import execa from 'execa';
import { buildEmbedded } from '../../apps/mobile/embedded/build-embedded';
import { describeLogins, seedDemo } from '../seed/demo';
import type { StackConfig } from '../stand-ins/stand-in.types';
import { DEV_WEB_PORT, LOOPBACK, derivePorts } from './addresses';
import { startBackend } from './backend';
import { DEV_APP_DIRECTORY, OFFLINE_ENV, ROOT_DIRECTORY, SetupError } from './environment';
import { runWithCleanup, registerCleanup } from './lifetime';
import { checkPorts, checkPrograms } from './prerequisites';

function getLanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new SetupError('--lan needs a network connection, and this computer has none.');
  return found.address;
}

async function startExpo({ host, ports }: StackConfig): Promise<number> {
  const expo = execa(
    'expo',
    ['start', '--dev-client', '--port', String(ports.web), host === LOOPBACK ? '--localhost' : '--lan'],
    {
      cwd: DEV_APP_DIRECTORY,
      env: {
        ...OFFLINE_ENV,
        // With lazy bundling, a screen that was not visited online could not open offline.
        EXPO_NO_METRO_LAZY: '1',
        // The workspace root has the tsconfig files. Expo would generate another one here.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Binds `localhost` to IPv4, so the server is also reachable at 127.0.0.1.
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      reject: false,
    },
  );
  registerCleanup(async () => {
    expo.kill();
    await expo;
  });
  return (await expo).exitCode ?? 1;
}

async function printUrlsWhenReady({ host, ports }: StackConfig): Promise<void> {
  while (!(await fetch(`http://${LOOPBACK}:${ports.web}/status`).catch(() => null))) await sleep(500);
  console.log(`
Nearhand is running. Each address keeps its own sign-in, so two people can call each other.

  App        http://localhost:${ports.web}
  App again  http://${LOOPBACK}:${ports.web}
  Mail inbox http://${host}:${ports.inbox}
  Phone      ${host === LOOPBACK ? 'start with `npm run dev -- --lan`' : `open http://${host}:${ports.web} in the development build`}

${describeLogins()}

The first page takes a minute to bundle. Ctrl-C saves the data in .local/dev and stops everything.
`);
}

runWithCleanup(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const config: StackConfig = {
    host: lan ? getLanAddress() : LOOPBACK,
    bindHost: lan ? '0.0.0.0' : LOOPBACK,
    ports: derivePorts(DEV_WEB_PORT),
    dataDirectory: join(ROOT_DIRECTORY, '.local/dev'),
  };
  checkPrograms();
  await checkPorts(config.ports, config.bindHost);

  console.log('Starting the emulators…');
  await Promise.all([startBackend(config, { persistData: true }), buildEmbedded(DEV_APP_DIRECTORY)]);
  await seedDemo(config.ports);
  void printUrlsWhenReady(config);
  return startExpo(config);
});

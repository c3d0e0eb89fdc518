import { existsSync } from 'node:fs';
import { join } from 'node:path';
import execa from 'execa';
import { LOOPBACK, TEST_PORTS } from './addresses';
import { startBackend, startProductionBackend } from './backend';
import { OFFLINE_ENV, ROOT_DIRECTORY, type EntryPoint } from './environment';
import { checkPorts, checkPrograms, findChromium } from './prerequisites';
import { exportWebForTests, getTestExportDirectory, serveWeb } from './web-build';

export interface TestStackOptions {
  /** Without it, no web app is built or served. */
  web?: EntryPoint;
  functions?: EntryPoint;
}

const CONFIG = {
  host: LOOPBACK,
  bindHost: LOOPBACK,
  ports: TEST_PORTS,
  dataDirectory: join(ROOT_DIRECTORY, '.local/test'),
};

async function startWeb(entryPoint: EntryPoint): Promise<void> {
  findChromium();
  const directory = getTestExportDirectory(entryPoint);
  // CI starts from a clean clone, so an export from one of its earlier steps is current.
  const isCurrent = Boolean(process.env.CI) && existsSync(directory);
  if (!isCurrent) await exportWebForTests(entryPoint);
  await serveWeb(directory, TEST_PORTS.web);
}

/** Runs a command against empty emulators on the test ports, and returns its exit code. */
export async function runWithTestStack(
  [command = '', ...commandArguments]: string[],
  { web, functions }: TestStackOptions,
): Promise<number> {
  checkPrograms();
  await checkPorts(TEST_PORTS, LOOPBACK);

  console.log(`Starting the emulators${web ? ' and building the web app' : ''}…`);
  await Promise.all([
    web && startWeb(web),
    functions === 'production'
      ? startProductionBackend(CONFIG)
      : startBackend(CONFIG, { persistData: false }),
  ]);

  const { exitCode } = await execa(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...OFFLINE_ENV, WEB_ENTRY_POINT: web },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  return exitCode ?? 1;
}

// `with-stack [--web] -- COMMAND` runs a command against empty emulators and stand-ins on the test ports.
// `--web` also serves a web export of the dev entry: a fresh one, or the one in NEARHAND_WEB_DIR.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import execa from 'execa';
import { LOOPBACK, TEST_PORTS } from './addresses';
import { startBackend } from './backend';
import { DEV_APP_DIRECTORY, OFFLINE_ENV, ROOT_DIRECTORY } from './environment';
import { runWithCleanup } from './lifetime';
import { checkPorts, checkPrograms, findChromium } from './prerequisites';
import { exportWeb, serveWeb } from './web-build';

async function startWeb(): Promise<void> {
  findChromium();
  const webDirectory = process.env.NEARHAND_WEB_DIR ?? join(DEV_APP_DIRECTORY, 'dist');
  if (!process.env.NEARHAND_WEB_DIR) await exportWeb(DEV_APP_DIRECTORY, webDirectory);
  await serveWeb(webDirectory, TEST_PORTS.web);
}

runWithCleanup(async () => {
  const { values, positionals } = parseArgs({
    options: { web: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [command = '', ...commandArguments] = positionals;
  checkPrograms();
  await checkPorts(TEST_PORTS, LOOPBACK);

  console.log(`Starting the emulators${values.web ? ' and building the web app' : ''}…`);
  const config = {
    host: LOOPBACK,
    bindHost: LOOPBACK,
    ports: TEST_PORTS,
    dataDirectory: join(ROOT_DIRECTORY, '.local/test'),
  };
  await Promise.all([values.web && startWeb(), startBackend(config, { persistData: false })]);

  const { exitCode } = await execa(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: OFFLINE_ENV,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  return exitCode ?? 1;
});

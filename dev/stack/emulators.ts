import { createWriteStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';
import execa from 'execa';
import type { StackConfig } from '../stand-ins/stand-in.types';
import { LOOPBACK, PROJECT_ID } from './addresses';
import { OFFLINE_ENV, ROOT_DIRECTORY, SetupError } from './environment';
import { shutDown, isShuttingDown, registerCleanup } from './lifetime';

/** Starts Auth, Firestore and Functions. With `persistData`, they are saved on exit and loaded on the next start. */
export async function startEmulators(
  stackConfig: StackConfig,
  functionsDirectory: string,
  persistData: boolean,
): Promise<void> {
  const exportDirectory = join(stackConfig.dataDirectory, 'firebase');
  const logFile = join(stackConfig.dataDirectory, 'emulators.log');
  const flags = [
    '--config',
    await writeConfig(stackConfig, functionsDirectory),
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
  ];
  if (persistData)
    flags.push(
      '--export-on-exit',
      exportDirectory,
      ...(existsSync(exportDirectory) ? ['--import', exportDirectory] : []),
    );

  // Detached, so that Ctrl-C reaches it once, from here: a second interrupt would abandon the export.
  const emulators = execa('firebase', ['emulators:start', ...flags], {
    cwd: ROOT_DIRECTORY,
    // The default of 10 s is too short while Metro builds on the same cores.
    env: { ...OFFLINE_ENV, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    all: true,
    buffer: false,
    detached: true,
    reject: false,
    stdin: 'ignore',
  });
  emulators.all?.pipe(createWriteStream(logFile));
  registerCleanup(async () => {
    emulators.kill('SIGINT');
    await emulators;
  });

  const ready = new Promise<boolean>((resolve) =>
    emulators.all?.on('data', (chunk: Buffer) => chunk.includes('All emulators ready') && resolve(true)),
  );
  const started = await Promise.race([ready, emulators.then(() => false)]);
  const log = await readFile(logFile, 'utf8');
  if (!started || log.includes('Failed to load function definition')) {
    throw new SetupError(`The Firebase emulators did not start:\n${log}`);
  }
  void emulators.then(() => {
    if (!isShuttingDown()) console.error(`The Firebase emulators stopped. See ${logFile}.`);
    return shutDown(1);
  });
}

async function writeConfig(
  { bindHost: host, ports, dataDirectory }: StackConfig,
  functionsDirectory: string,
): Promise<string> {
  const config = {
    firestore: { rules: 'firestore.rules', indexes: 'firestore.indexes.json' },
    functions: { source: relative(ROOT_DIRECTORY, functionsDirectory) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      tasks: { host: LOOPBACK, port: ports.tasks },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  // The CLI uses the directory of its config file as the project root.
  const file = join(ROOT_DIRECTORY, `.firebase.${basename(dataDirectory)}.json`);
  await writeFile(file, JSON.stringify(config, null, 2));
  return file;
}

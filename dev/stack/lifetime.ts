import { SetupError } from './environment';

type Cleanup = () => Promise<unknown>;

const cleanups: Cleanup[] = [];
let shuttingDown = false;

export function registerCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

export async function shutDown(exitCode: number): Promise<void> {
  if (shuttingDown) return;
  shuttingDown = true;
  for (const cleanup of cleanups) await cleanup().catch(console.error);
  process.exit(exitCode);
}

export function isShuttingDown(): boolean {
  return shuttingDown;
}

/** Runs the registered cleanups in reverse order when `main` settles or the process receives a signal. */
export function runWithCleanup(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  main().then(shutDown, (error: unknown) => {
    if (!shuttingDown) console.error(error instanceof SetupError ? error.message : error);
    return shutDown(1);
  });
}

// Shared by the launcher, the tests and the dev entry of the app, so it imports nothing.

/** The `demo-` prefix keeps the Firebase tools away from any real project. */
export const PROJECT_ID = 'demo-nearhand';
export const LOOPBACK = '127.0.0.1';

/** Tests have ports of their own, so they run beside `npm run dev` and never touch its data. */
export const DEV_WEB_PORT = 8100;
export const TEST_WEB_PORT = 8200;

const SERVICES = [
  'web',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'inbox',
  'files',
  'broker',
  'push',
  'hub',
  'logging',
  'tasks',
  'eventarc',
  'firestoreSocket',
] as const;
export type Ports = Record<(typeof SERVICES)[number], number>;

/** Every service sits at a fixed distance from the web port, so the app finds them from its own address. */
export function derivePorts(webPort: number): Ports {
  return Object.fromEntries(SERVICES.map((service, offset) => [service, webPort + offset])) as Ports;
}

export const TEST_PORTS = derivePorts(TEST_WEB_PORT);

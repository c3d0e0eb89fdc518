// Shared by the launcher, the tests and the dev entry of the app, so it imports nothing.

/** The `demo-` prefix prevents the Firebase tools from accessing a real project. */
export const PROJECT_ID = 'demo-nearhand';
export const LOOPBACK = '127.0.0.1';

/** Tests use separate ports, so they can run concurrently with `npm run dev`. */
export const DEV_WEB_PORT = 8100;
const TEST_WEB_PORT = 8200;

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

/** Each port is a fixed offset from `webPort`, so the app can derive them from its own URL. */
export function derivePorts(webPort: number): Ports {
  return Object.fromEntries(SERVICES.map((service, offset) => [service, webPort + offset])) as Ports;
}

export const TEST_PORTS = derivePorts(TEST_WEB_PORT);

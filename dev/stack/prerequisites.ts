import { createServer } from 'node:net';
import which from 'which';
import type { Ports } from './addresses';
import { SetupError } from './environment';

const PROGRAMS = {
  java: 'Java 17 or later (the Firestore emulator runs on it)',
  firebase: 'the Firebase CLI (it starts the emulators)',
  ffmpeg: 'ffmpeg (it reads uploaded videos)',
};

export function checkPrograms(): void {
  const missing = Object.entries(PROGRAMS).filter(([program]) => !which.sync(program, { nothrow: true }));
  if (missing.length > 0) {
    throw new SetupError(
      missing.map(([program, what]) => `\`${program}\` is not on PATH. Install ${what}.`).join('\n'),
    );
  }
}

export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return found;
}

export async function checkPorts(ports: Ports, host: string): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    await new Promise<void>((resolve, reject) => {
      const server = createServer()
        .once('error', () =>
          reject(new SetupError(`Port ${port} (${service}) is in use. Stop the program that holds it.`)),
        )
        .listen(port, host, () => server.close(() => resolve()));
    });
  }
}

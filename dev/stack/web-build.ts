import { once } from 'node:events';
import { createServer } from 'node:http';
import execa from 'execa';
import sirv from 'sirv';
import { buildEmbedded } from '../../apps/mobile/embedded/build-embedded';
import { LOOPBACK } from './addresses';
import { OFFLINE_ENV } from './environment';
import { registerCleanup } from './lifetime';

export async function exportWeb(projectDirectory: string, outputDirectory: string): Promise<void> {
  await buildEmbedded(projectDirectory);
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: OFFLINE_ENV,
    preferLocal: true,
  });
}

export async function serveWeb(directory: string, port: number): Promise<void> {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true })).listen(
    port,
    LOOPBACK,
  );
  await once(server, 'listening');
  registerCleanup(async () => server.close().closeAllConnections());
}

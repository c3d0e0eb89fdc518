import { join } from 'node:path';
import { serveDirectory } from './file-store/directory-server';
import type { RunningStandIn, StackConfig } from './stand-in.types';

export async function startFileStore({
  host,
  bindHost,
  ports,
  dataDirectory,
}: StackConfig): Promise<RunningStandIn> {
  const server = await serveDirectory(join(dataDirectory, 'files'), bindHost, ports.files);
  return { settings: { DEV_FILE_STORE_URL: `http://${host}:${ports.files}` }, stop: server.stop };
}

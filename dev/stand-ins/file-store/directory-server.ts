import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { getMimeType, parseStorageKey } from '@nearhand/shared/offline';
import send from 'send';
import { hasValidSignature } from './directory-signer';
import { FaultModes, type FaultMode } from './fault-modes';

const SLOW_BYTES_PER_MS = 20;
const SLOW_LATENCY_MS = 1000;

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, HEAD, PUT'],
  ['Access-Control-Allow-Headers', 'Content-Type, If-None-Match, Range'],
  ['Access-Control-Expose-Headers', 'Accept-Ranges, Content-Range'],
]);

export interface DirectoryServer {
  port: number;
  stop(): Promise<void>;
}

/** Stores the request body at `path` atomically and returns the HTTP status: 412 if `path` exists, as in S3. */
async function receiveFile(request: IncomingMessage, path: string, mode: FaultMode): Promise<number> {
  const temporaryPath = `${path}.${randomUUID()}`;
  async function* throttleChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      if (mode === 'slow') await sleep(chunk.length / SLOW_BYTES_PER_MS);
      yield chunk;
    }
  }
  await mkdir(dirname(path), { recursive: true });
  try {
    await pipeline(request, throttleChunks, createWriteStream(temporaryPath));
    if (existsSync(path)) return 412;
    await rename(temporaryPath, path);
    return 200;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Serves `directory` behind signed URLs. The page at `/` selects a fault mode. */
export async function serveDirectory(
  directory: string,
  host: string,
  port: number,
): Promise<DirectoryServer> {
  const faultModes = new FaultModes();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const url = new URL(request.url ?? '/', 'http://store');
    if (url.pathname === '/') return faultModes.handleControlRequest(request, response);

    response.setHeaders(CORS_HEADERS);
    const key = url.pathname.slice(1);
    const keyParts = parseStorageKey(key);
    if (!keyParts) return response.writeHead(404).end();
    const mode = faultModes.getMode(keyParts.orgId);
    if (mode === 'unreachable') return request.socket.destroy();
    if (request.method === 'OPTIONS') return response.writeHead(204).end();
    if (!hasValidSignature(request, url)) return response.writeHead(403).end();
    if (mode === 'failing') return response.writeHead(503).end();
    if (mode === 'slow') await sleep(SLOW_LATENCY_MS);

    const path = join(directory, key);
    if (request.method === 'PUT') return response.writeHead(await receiveFile(request, path, mode)).end();
    if (request.method === 'DELETE') return rm(path, { force: true }).then(() => response.end());
    return send(request, key, { root: directory }).pipe(response.setHeader('Content-Type', getMimeType(key)));
  }

  const server = createServer({ requestTimeout: 0, keepAliveTimeout: 120_000 }, (request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  }).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => server.close().closeAllConnections(),
  };
}

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK } from '../stack/addresses';

/** Proxies all TCP traffic of a browser context. Unlike Playwright's `setOffline`, it closes open connections. */
export interface NetworkProxy {
  url: string;
  /** `reject` fails new connections immediately. `drop` accepts them and never responds. */
  disconnect(mode?: 'reject' | 'drop'): void;
  reconnect(): void;
  close(): void;
}

const SOCKS_NO_AUTHENTICATION = Buffer.from([5, 0]);
const SOCKS_CONNECTED = Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]);

/** A SOCKS5 proxy that reaches this computer's loopback and nothing else. */
export async function startNetworkProxy(): Promise<NetworkProxy> {
  const sockets = new Set<Socket>();
  let state: 'up' | 'reject' | 'drop' = 'up';

  async function relayConnection(client: Socket): Promise<void> {
    await once(client, 'data');
    client.write(SOCKS_NO_AUTHENTICATION);
    const [request] = (await once(client, 'data')) as [Buffer];
    const host = request.subarray(5, -2).toString();
    if (state === 'reject' || ![LOOPBACK, 'localhost'].includes(host)) throw new Error('refused');
    client.write(SOCKS_CONNECTED);
    if (state === 'drop') return;
    const server = connect({ port: request.readUInt16BE(request.length - 2), host: LOOPBACK, noDelay: true });
    server.on('error', () => client.destroy());
    client.on('close', () => server.destroy());
    client.pipe(server).pipe(client);
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    sockets.add(client);
    client.on('error', () => client.destroy()).on('close', () => sockets.delete(client));
    relayConnection(client).catch(() => client.destroy());
  }).listen(0, LOOPBACK);
  await once(proxy, 'listening');

  function setState(next: typeof state): void {
    state = next;
    sockets.forEach((socket) => socket.destroy());
  }
  return {
    url: `socks5://${LOOPBACK}:${(proxy.address() as AddressInfo).port}`,
    disconnect: (mode = 'reject') => setState(mode),
    reconnect: () => setState('up'),
    close: (): void => {
      setState('reject');
      proxy.close();
    },
  };
}

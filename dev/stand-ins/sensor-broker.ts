import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Aedes, Client } from 'aedes';
import { jwtVerify } from 'jose';
import { createWebSocketStream, WebSocketServer } from 'ws';

/** Static logins, valid in every organisation. Only `sensors` may publish. */
export const BROKER_LOGINS = {
  sensors: { username: 'sensors', password: 'nearhand-sensors' },
  reader: { username: 'reader', password: 'nearhand-reader' },
};

export interface SensorBroker {
  port: number;
  dropConnections: () => void;
  stop: () => Promise<void>;
}

interface BrokerOptions {
  host: string;
  port: number;
  tokenSecret: string;
  onNamespaceCreated?: (broker: Aedes) => Promise<void>;
}

async function isValidToken(orgId: string, token: string, secret: string): Promise<boolean> {
  return jwtVerify<{ client_attrs?: { org?: string } }>(token, Buffer.from(secret)).then(
    ({ payload }) => payload.client_attrs?.org === orgId,
    () => false,
  );
}

async function createNamespace(orgId: string, options: BrokerOptions): Promise<Aedes> {
  const publishers = new WeakSet<Client>();
  const broker = await (
    await import('aedes')
  ).Aedes.createBroker({
    authenticate(client, username, secret, done): void {
      const password = secret?.toString() ?? '';
      const login = Object.values(BROKER_LOGINS).find(
        (candidate) => candidate.username === username && candidate.password === password,
      );
      if (login === BROKER_LOGINS.sensors) publishers.add(client);
      if (login) done(null, true);
      else void isValidToken(orgId, password, options.tokenSecret).then((valid) => done(null, valid));
    },
    authorizePublish: (client, _packet, done) =>
      done(client && publishers.has(client) ? null : new Error('This login is read-only')),
  });
  await options.onNamespaceCreated?.(broker);
  return broker;
}

/** MQTT over WebSocket at `/{orgId}`. Each organisation has its own topic namespace, like a mount point of a real broker. */
export async function startSensorBroker(options: BrokerOptions): Promise<SensorBroker> {
  const namespaces = new Map<string, Promise<Aedes>>();
  const server = new WebSocketServer({ host: options.host, port: options.port });
  server.on('connection', (socket, request) => {
    const orgId = request.url?.slice(1) ?? '';
    const stream = createWebSocketStream(socket).on('error', () => socket.terminate());
    const namespace = namespaces.get(orgId) ?? createNamespace(orgId, options);
    namespaces.set(orgId, namespace);
    void namespace.then((broker) => broker.handle(stream, request));
  });
  await once(server, 'listening');

  const dropConnections = (): void => server.clients.forEach((socket) => socket.terminate());
  return {
    port: (server.address() as AddressInfo).port,
    dropConnections,
    async stop(): Promise<void> {
      server.close();
      dropConnections();
      for (const namespace of namespaces.values()) (await namespace).close();
    },
  };
}

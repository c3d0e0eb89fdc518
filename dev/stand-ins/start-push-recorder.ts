import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { PushAddress, PushNotification } from '@nearhand/shared/reach';
import { LOOPBACK } from '../stack/addresses';
import type { RunningStandIn, StackConfig } from './stand-in.types';

export interface RecordedPush {
  address: PushAddress;
  notification: PushNotification;
  ttlSeconds: number;
}

/** Replaces FCM, APNs and Web Push: POST records a notification and GET lists them, oldest first. */
export async function startPushRecorder({ ports }: StackConfig): Promise<RunningStandIn> {
  const pushes: unknown[] = [];
  const server = createServer((request, response) => {
    if (request.method !== 'POST') {
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(pushes, null, 2));
      return;
    }
    json(request).then(
      (push) => {
        pushes.push(push);
        response.writeHead(204).end();
      },
      () => response.writeHead(400).end(),
    );
  });
  await once(server.listen(ports.push, LOOPBACK), 'listening');
  return {
    settings: { PUSH_RECORDER_URL: `http://${LOOPBACK}:${ports.push}` },
    stop: () => server[Symbol.asyncDispose](),
  };
}

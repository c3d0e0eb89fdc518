import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  verify,
  type KeyObject,
} from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import { connect, type AddressInfo, type Server } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { PushNotification } from '@nearhand/shared/reach';
import apn from '@parse/node-apn';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { generate } from 'selfsigned';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { createApnsSender } from './apns-sender';
import { createFcmSender } from './fcm-sender';
import { createWebPushSender } from './web-push-sender';

vi.mock('firebase-functions/logger');

const notice: PushNotification = {
  kind: 'incoming-call',
  title: 'Demo Technician is calling',
  body: 'PMP-014 · مضخة',
  path: 'calls',
  tag: 'call-1',
};

let received: { url?: string; headers: IncomingHttpHeaders; body: Buffer };
let answer: { status: number; body?: object; headers?: Record<string, string> };

async function respond(
  request: Readable & { url?: string; headers: IncomingHttpHeaders },
  response: {
    writeHead(status: number, headers: Record<string, string>): unknown;
    end(body: string): unknown;
  },
) {
  received = { url: request.url, headers: request.headers, body: await buffer(request) };
  response.writeHead(answer.status, { 'content-type': 'application/json', ...answer.headers });
  response.end(answer.body ? JSON.stringify(answer.body) : '');
}

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return (server.address() as AddressInfo).port;
}

// Whatever host a library asks for, this agent connects it to the local server.
const httpPort = await listen(createServer(respond));
const agent = Object.assign(new Agent(), { createConnection: () => connect(httpPort, '127.0.0.1') });

function readSignedToken(token: string, key: KeyObject) {
  const [header = '', claims = '', signature = ''] = token.split('.');
  expect(
    verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      { key, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    ),
  ).toBe(true);
  return Object.assign(
    {},
    ...[header, claims].map((part) => JSON.parse(Buffer.from(part, 'base64url').toString())),
  );
}

describe('FCM HTTP v1', () => {
  const credential = { getAccessToken: async () => ({ access_token: 'local', expires_in: 3600 }) };
  const sender = createFcmSender(
    getMessaging(initializeApp({ projectId: 'demo-push', credential, httpAgent: agent }, 'push')),
  );
  const send = () => sender({ platform: 'android', token: 'device-token' }, notice, 45);
  const fault = (code: number, status: string, errorCode: string, message = status) => ({
    status: code,
    body: {
      error: {
        code,
        status,
        message,
        details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
      },
    },
  });

  test('posts an urgent message that lapses with the ring', async () => {
    answer = { status: 200, body: { name: 'projects/demo-push/messages/1' } };
    expect(await send()).toBe('sent');
    expect(received).toMatchObject({
      url: '/v1/projects/demo-push/messages:send',
      headers: { authorization: 'Bearer local' },
    });
    expect(JSON.parse(received.body.toString()).message).toEqual({
      token: 'device-token',
      notification: { title: notice.title, body: notice.body },
      data: { path: 'calls' },
      android: { priority: 'high', ttl: '45s', notification: { channel_id: 'calls', tag: 'call-1' } },
    });
  });

  test.each([
    ['unregistered', fault(404, 'NOT_FOUND', 'UNREGISTERED')],
    [
      'unregistered',
      fault(
        400,
        'INVALID_ARGUMENT',
        'INVALID_ARGUMENT',
        'The registration token is not a valid FCM registration token',
      ),
    ],
    ['rejected', fault(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Android message is too big')],
    ['rejected', fault(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH')],
  ])('is %s on %j', async (outcome, reply) => {
    answer = reply;
    expect(await send()).toBe(outcome);
  });

  test.each([
    fault(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'),
    fault(500, 'INTERNAL', 'INTERNAL'),
    { ...fault(503, 'UNAVAILABLE', 'UNAVAILABLE'), headers: { 'retry-after': '120' } },
  ])('asks for a retry on $status', async (reply) => {
    answer = reply;
    await expect(send()).rejects.toThrow(reply.body.error.message);
  });
});

describe('APNs over HTTP/2', async () => {
  const tls = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const port = await listen(createSecureServer({ key: tls.private, cert: tls.cert }, respond));
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const token = {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
  };
  const provider = new apn.Provider({
    token,
    address: '127.0.0.1',
    port,
    ca: [tls.cert],
    connectionRetryLimit: 0,
  });
  const device = 'ab'.repeat(32);
  const send = () =>
    createApnsSender(provider, 'test.nearhand', () => 1_000_000)(
      { platform: 'ios', token: device },
      notice,
      45,
    );
  afterAll(() => provider.shutdown());

  test('posts an alert under a signed provider token', async () => {
    answer = { status: 200 };
    expect(await send()).toBe('sent');
    expect(received).toMatchObject({
      url: `/3/device/${device}`,
      headers: {
        'apns-topic': 'test.nearhand',
        'apns-push-type': 'alert',
        'apns-expiration': '1045',
        'apns-collapse-id': 'call-1',
      },
    });
    expect(
      readSignedToken(String(received.headers.authorization).replace('bearer ', ''), publicKey),
    ).toMatchObject({ alg: 'ES256', kid: 'KEY1234567', iss: 'TEAM123456' });
    expect(JSON.parse(received.body.toString())).toEqual({
      aps: { alert: { title: notice.title, body: notice.body }, sound: 'ringtone.wav' },
      body: { path: 'calls' },
    });
  });

  test.each([
    ['unregistered', 410, 'Unregistered'],
    ['unregistered', 400, 'BadDeviceToken'],
    ['rejected', 403, 'InvalidProviderToken'],
    ['rejected', 400, 'DeviceTokenNotForTopic'],
  ])('is %s on %i %s', async (outcome, status, reason) => {
    answer = { status, body: { reason } };
    expect(await send()).toBe(outcome);
  });

  test.each([
    [429, 'TooManyRequests'],
    [500, 'InternalServerError'],
    [503, 'ServiceUnavailable'],
  ])('asks for a retry on %i %s', async (status, reason) => {
    answer = { status, body: { reason } };
    await expect(send()).rejects.toThrow('APNs is unavailable');
  });
});

describe('Web Push', () => {
  const vapid = generateVAPIDKeys();
  const browser = createECDH('prime256v1');
  const secret = randomBytes(16);
  const keys = { p256dh: browser.generateKeys().toString('base64url'), auth: secret.toString('base64url') };
  const sender = createWebPushSender({
    vapidDetails: { subject: 'mailto:operator@plant.test', ...vapid },
    agent,
  });
  const send = () => sender({ platform: 'web', token: 'https://push.plant.test/send/abc', keys }, notice, 45);
  beforeEach(() => void (answer = { status: 201 }));

  /** What a browser does with the message, by RFC 8291. */
  function decrypt(message: Buffer) {
    const [salt, serverKey, sealed] = [
      message.subarray(0, 16),
      message.subarray(21, 86),
      message.subarray(86),
    ];
    const derive = (key: Buffer, seed: Buffer, info: Buffer | string, length: number) =>
      Buffer.from(hkdfSync('sha256', key, seed, info, length));
    const shared = derive(
      browser.computeSecret(serverKey),
      secret,
      Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), serverKey]),
      32,
    );
    const cipher = createDecipheriv(
      'aes-128-gcm',
      derive(shared, salt, 'Content-Encoding: aes128gcm\0', 16),
      derive(shared, salt, 'Content-Encoding: nonce\0', 12),
    );
    cipher.setAuthTag(sealed.subarray(-16));
    const padded = Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
    return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
  }

  test('posts a notice that only the browser can read, signed with the VAPID key', async () => {
    expect(await send()).toBe('sent');
    expect(received).toMatchObject({
      url: '/send/abc',
      headers: { ttl: '45', urgency: 'high', 'content-encoding': 'aes128gcm' },
    });
    expect(decrypt(received.body)).toEqual(notice);

    const [, token = '', key] = /^vapid t=(.+), k=(.+)$/.exec(String(received.headers.authorization)) ?? [];
    const point = Buffer.from(vapid.publicKey, 'base64url');
    const jwk = {
      kty: 'EC',
      crv: 'P-256',
      x: point.toString('base64url', 1, 33),
      y: point.toString('base64url', 33),
    };
    expect(key).toBe(vapid.publicKey);
    expect(readSignedToken(token, createPublicKey({ format: 'jwk', key: jwk }))).toMatchObject({
      aud: 'https://push.plant.test',
      sub: 'mailto:operator@plant.test',
    });
  });

  test.each([
    ['unregistered', 404],
    ['unregistered', 410],
    ['rejected', 403],
    ['rejected', 413],
  ])('is %s on %i', async (outcome, status) => {
    answer = { status };
    expect(await send()).toBe(outcome);
  });

  test.each([429, 503])('asks for a retry on %i', async (status) => {
    answer = { status };
    await expect(send()).rejects.toMatchObject({ statusCode: status });
  });
});

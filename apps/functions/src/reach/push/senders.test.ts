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
import { createPlatformSender } from './platform-sender';
import { createWebPushSender } from './web-push-sender';

vi.mock('firebase-functions/logger');

const notification: PushNotification = {
  kind: 'incoming-call',
  title: 'Demo Technician is calling',
  body: 'PMP-014 · مضخة',
  path: 'calls',
  tag: 'call-1',
};

let lastRequest: { url?: string; headers: IncomingHttpHeaders; body: Buffer };
let nextResponse: { status: number; body?: object; headers?: Record<string, string> };

async function handleRequest(
  request: Readable & { url?: string; headers: IncomingHttpHeaders },
  response: {
    writeHead(status: number, headers: Record<string, string>): unknown;
    end(body: string): unknown;
  },
) {
  lastRequest = { url: request.url, headers: request.headers, body: await buffer(request) };
  response.writeHead(nextResponse.status, { 'content-type': 'application/json', ...nextResponse.headers });
  response.end(nextResponse.body ? JSON.stringify(nextResponse.body) : '');
}

async function startServer(server: Server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return (server.address() as AddressInfo).port;
}

// Routes every request to the local server, regardless of the requested host.
const httpPort = await startServer(createServer(handleRequest));
const agent = Object.assign(new Agent(), { createConnection: () => connect(httpPort, '127.0.0.1') });

function verifyJwt(token: string, key: KeyObject) {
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
  const sendNotification = () => sender({ platform: 'android', token: 'device-token' }, notification, 45);
  const buildErrorResponse = (code: number, status: string, errorCode: string, message = status) => ({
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

  test('posts a high-priority message with the TTL', async () => {
    nextResponse = { status: 200, body: { name: 'projects/demo-push/messages/1' } };
    expect(await sendNotification()).toBe('sent');
    expect(lastRequest).toMatchObject({
      url: '/v1/projects/demo-push/messages:send',
      headers: { authorization: 'Bearer local' },
    });
    expect(JSON.parse(lastRequest.body.toString()).message).toEqual({
      token: 'device-token',
      notification: { title: notification.title, body: notification.body },
      data: { path: 'calls' },
      android: { priority: 'high', ttl: '45s', notification: { channel_id: 'calls', tag: 'call-1' } },
    });
  });

  test.each([
    ['unregistered', buildErrorResponse(404, 'NOT_FOUND', 'UNREGISTERED')],
    [
      'unregistered',
      buildErrorResponse(
        400,
        'INVALID_ARGUMENT',
        'INVALID_ARGUMENT',
        'The registration token is not a valid FCM registration token',
      ),
    ],
    [
      'rejected',
      buildErrorResponse(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Android message is too big'),
    ],
    ['rejected', buildErrorResponse(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH')],
  ])('is %s on %j', async (expected, response) => {
    nextResponse = response;
    expect(await sendNotification()).toBe(expected);
  });

  test.each([
    buildErrorResponse(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'),
    buildErrorResponse(500, 'INTERNAL', 'INTERNAL'),
    { ...buildErrorResponse(503, 'UNAVAILABLE', 'UNAVAILABLE'), headers: { 'retry-after': '120' } },
  ])('throws a retryable error on $status', async (response) => {
    nextResponse = response;
    await expect(sendNotification()).rejects.toThrow(response.body.error.message);
  });
});

describe('APNs over HTTP/2', async () => {
  const tls = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const port = await startServer(createSecureServer({ key: tls.private, cert: tls.cert }, handleRequest));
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
  const sendNotification = () =>
    createApnsSender(provider, 'test.nearhand', () => 1_000_000)(
      { platform: 'ios', token: device },
      notification,
      45,
    );
  afterAll(() => provider.shutdown());

  test('posts an alert with the topic, expiry and collapse ID', async () => {
    nextResponse = { status: 200 };
    expect(await sendNotification()).toBe('sent');
    expect(lastRequest).toMatchObject({
      url: `/3/device/${device}`,
      headers: {
        'apns-topic': 'test.nearhand',
        'apns-push-type': 'alert',
        'apns-expiration': '1045',
        'apns-collapse-id': 'call-1',
      },
    });
    expect(JSON.parse(lastRequest.body.toString())).toEqual({
      aps: { alert: { title: notification.title, body: notification.body }, sound: 'ringtone.wav' },
      body: { path: 'calls' },
    });
  });

  test('signs the request with the provider key', async () => {
    nextResponse = { status: 200 };
    await sendNotification();
    const providerToken = String(lastRequest.headers.authorization).replace('bearer ', '');
    expect(verifyJwt(providerToken, publicKey)).toMatchObject({
      alg: 'ES256',
      kid: 'KEY1234567',
      iss: 'TEAM123456',
    });
  });

  test.each([
    ['unregistered', 410, 'Unregistered'],
    ['unregistered', 400, 'BadDeviceToken'],
    ['rejected', 403, 'InvalidProviderToken'],
    ['rejected', 400, 'DeviceTokenNotForTopic'],
  ])('is %s on %i %s', async (expected, status, reason) => {
    nextResponse = { status, body: { reason } };
    expect(await sendNotification()).toBe(expected);
  });

  test.each([
    [429, 'TooManyRequests'],
    [500, 'InternalServerError'],
    [503, 'ServiceUnavailable'],
  ])('throws a retryable error on %i %s', async (status, reason) => {
    nextResponse = { status, body: { reason } };
    await expect(sendNotification()).rejects.toThrow('APNs is unavailable');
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
  const sendNotification = () =>
    sender({ platform: 'web', token: 'https://push.plant.test/send/abc', keys }, notification, 45);
  beforeEach(() => void (nextResponse = { status: 201 }));

  /** Decrypts as a browser does, according to RFC 8291. */
  function decryptPayload(message: Buffer) {
    const [salt, serverKey, ciphertext] = [
      message.subarray(0, 16),
      message.subarray(21, 86),
      message.subarray(86),
    ];
    const deriveKey = (key: Buffer, seed: Buffer, info: Buffer | string, length: number) =>
      Buffer.from(hkdfSync('sha256', key, seed, info, length));
    const shared = deriveKey(
      browser.computeSecret(serverKey),
      secret,
      Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), serverKey]),
      32,
    );
    const cipher = createDecipheriv(
      'aes-128-gcm',
      deriveKey(shared, salt, 'Content-Encoding: aes128gcm\0', 16),
      deriveKey(shared, salt, 'Content-Encoding: nonce\0', 12),
    );
    cipher.setAuthTag(ciphertext.subarray(-16));
    const padded = Buffer.concat([cipher.update(ciphertext.subarray(0, -16)), cipher.final()]);
    return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
  }

  test('posts a payload encrypted for the subscription', async () => {
    expect(await sendNotification()).toBe('sent');
    expect(lastRequest).toMatchObject({
      url: '/send/abc',
      headers: { ttl: '45', urgency: 'high', 'content-encoding': 'aes128gcm' },
    });
    expect(decryptPayload(lastRequest.body)).toEqual(notification);
  });

  test('signs the request with the VAPID key', async () => {
    await sendNotification();
    const [, token = '', key] =
      /^vapid t=(.+), k=(.+)$/.exec(String(lastRequest.headers.authorization)) ?? [];
    const point = Buffer.from(vapid.publicKey, 'base64url');
    const jwk = {
      kty: 'EC',
      crv: 'P-256',
      x: point.toString('base64url', 1, 33),
      y: point.toString('base64url', 33),
    };
    expect(key).toBe(vapid.publicKey);
    expect(verifyJwt(token, createPublicKey({ format: 'jwk', key: jwk }))).toMatchObject({
      aud: 'https://push.plant.test',
      sub: 'mailto:operator@plant.test',
    });
  });

  test.each([
    ['unregistered', 404],
    ['unregistered', 410],
    ['rejected', 403],
    ['rejected', 413],
  ])('is %s on %i', async (expected, status) => {
    nextResponse = { status };
    expect(await sendNotification()).toBe(expected);
  });

  test.each([429, 503])('throws a retryable error on %i', async (status) => {
    nextResponse = { status };
    await expect(sendNotification()).rejects.toMatchObject({ statusCode: status });
  });
});

test.each([
  { platform: 'ios', token: 'ab'.repeat(32) },
  { platform: 'web', token: 'https://push.plant.test/send/abc', keys: { p256dh: '', auth: '' } },
] as const)('a push to $platform without its settings is rejected, not retried', async (address) => {
  expect(await createPlatformSender({ settings: {}, now: Date.now })(address, notification, 45)).toBe(
    'rejected',
  );
});

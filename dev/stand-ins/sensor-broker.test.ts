import { signBrokerToken } from '@nearhand/functions/assets/broker-token';
import { ReadingsFeed } from '@nearhand/media/readings';
import type { BrokerAccess, DeviceReadings } from '@nearhand/shared/assets';
import { createNotConfiguredError } from '@nearhand/shared/core';
import mqtt from 'mqtt';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { BROKER_LOGINS, openSensorBroker, type SensorBroker } from './sensor-broker';

const SECRET = 'a secret of the test';
const PATIENT = { timeout: 20_000 };
let broker: SensorBroker;

beforeEach(async () => {
  broker = await openSensorBroker({ host: '127.0.0.1', port: 0, tokenSecret: SECRET });
});
afterEach(() => broker.stop());

const urlOf = (orgId: string) => `ws://127.0.0.1:${broker.port}/${orgId}`;

async function accessTo(orgId: string, signedAt = Date.now()) {
  return { url: urlOf(orgId), ...(await signBrokerToken(SECRET, { id: 'member', orgId }, signedAt)) };
}

async function publish(orgId: string, ...payloads: (number | string)[]) {
  const sensor = await mqtt.connectAsync(urlOf(orgId), BROKER_LOGINS.sensors);
  for (const value of payloads) {
    const payload = typeof value === 'string' ? value : JSON.stringify({ value, unit: 'C', at: new Date() });
    await sensor.publishAsync('assets/pump/temp', payload, { qos: 1, retain: true });
  }
  await sensor.endAsync();
}

function watchPump(requestAccess: () => Promise<BrokerAccess>) {
  const seen: DeviceReadings[] = [];
  const feed = new ReadingsFeed({ requestAccess, now: Date.now, retryDelayMs: () => 20 });
  onTestFinished(feed.watch('pump', (readings) => seen.push(readings)));
  return { feed, seen, link: () => seen.at(-1)?.link, value: () => seen.at(-1)?.series[0]?.value };
}

test('two organisations with the same device id each get their own values', async () => {
  await Promise.all([publish('north', 1), publish('south', 2)]);
  const [north, south] = [watchPump(() => accessTo('north')), watchPump(() => accessTo('south'))];
  await expect.poll(() => [north.value(), south.value()], PATIENT).toEqual([1, 2]);
});

test.each([
  ["another organisation's token", async () => ({ ...(await accessTo('south')), url: urlOf('north') })],
  ['an expired token', () => accessTo('north', Date.now() - 16 * 60_000)],
])('%s is refused', async (_, requestAccess) => {
  await publish('north', 1);
  const pump = watchPump(requestAccess);
  await expect.poll(pump.link, PATIENT).toBe('refused');
  expect(pump.value()).toBeUndefined();
});

test('readings resume with new credentials after the connection drops', async () => {
  const requestAccess = vi.fn(() => accessTo('north'));
  const pump = watchPump(requestAccess);
  await expect.poll(pump.link, PATIENT).toBe('live');
  requestAccess.mockRejectedValueOnce(new Error('no network'));
  broker.dropConnections();
  await publish('north', 7);
  await expect.poll(pump.value, PATIENT).toBe(7);
  expect(requestAccess).toHaveBeenCalledTimes(3);
});

test('bad messages are passed over, and a burst is delivered as a few updates', async () => {
  const pump = watchPump(() => accessTo('north'));
  await expect.poll(pump.link, PATIENT).toBe('live');
  const oversized = JSON.stringify({
    value: -1,
    unit: 'C',
    at: new Date(Date.now() + 20_000),
    pad: 'x'.repeat(2000),
  });
  await publish('north', '{', oversized, ...Array.from({ length: 200 }, (_, index) => index + 1));
  await expect.poll(pump.value, PATIENT).toBe(200);
  expect(pump.seen.length).toBeLessThan(100);
});

test('a missing setting is told apart from a lost connection', async () => {
  const pump = watchPump(() => Promise.reject(createNotConfiguredError('MQTT_URL')));
  await expect.poll(pump.link, PATIENT).toBe('not-set-up');
});

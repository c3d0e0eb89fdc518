import { signBrokerToken } from '@nearhand/functions/assets/broker-token';
import { ReadingsFeed } from '../../apps/mobile/src/services/assets/readings-feed';
import type { BrokerAccess, DeviceReadings } from '@nearhand/shared/assets';
import { createNotConfiguredError } from '@nearhand/shared/core';
import mqtt from 'mqtt';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { BROKER_LOGINS, startSensorBroker, type SensorBroker } from './sensor-broker';

const SECRET = 'a secret of the test';
const POLL_OPTIONS = { timeout: 20_000 };
let broker: SensorBroker;

beforeEach(async () => {
  broker = await startSensorBroker({ host: '127.0.0.1', port: 0, tokenSecret: SECRET });
});
afterEach(() => broker.stop());

const getBrokerUrl = (orgId: string) => `ws://127.0.0.1:${broker.port}/${orgId}`;

async function createAccess(orgId: string, signedAt = Date.now()) {
  return { url: getBrokerUrl(orgId), ...(await signBrokerToken(SECRET, { id: 'member', orgId }, signedAt)) };
}

async function publishPayloads(orgId: string, ...payloads: (number | string)[]) {
  const sensor = await mqtt.connectAsync(getBrokerUrl(orgId), BROKER_LOGINS.sensors);
  for (const value of payloads) {
    const payload = typeof value === 'string' ? value : JSON.stringify({ value, unit: 'C', at: new Date() });
    await sensor.publishAsync('assets/pump/temp', payload, { qos: 1, retain: true });
  }
  await sensor.endAsync();
}

function subscribeToPump(requestAccess: () => Promise<BrokerAccess>) {
  const updates: DeviceReadings[] = [];
  const feed = new ReadingsFeed({ requestAccess, getTime: Date.now, computeRetryDelayMs: () => 20 });
  onTestFinished(feed.subscribe('pump', (readings) => updates.push(readings)));
  return {
    updates,
    getStatus: () => updates.at(-1)?.brokerStatus,
    getValue: () => updates.at(-1)?.series[0]?.value,
  };
}

test('two organisations with the same device id each get their own values', async () => {
  await Promise.all([publishPayloads('north', 1), publishPayloads('south', 2)]);
  const [north, south] = [
    subscribeToPump(() => createAccess('north')),
    subscribeToPump(() => createAccess('south')),
  ];
  await expect.poll(() => [north.getValue(), south.getValue()], POLL_OPTIONS).toEqual([1, 2]);
});

test.each([
  [
    "another organisation's token",
    async () => ({ ...(await createAccess('south')), url: getBrokerUrl('north') }),
  ],
  ['an expired token', () => createAccess('north', Date.now() - 16 * 60_000)],
])('%s is refused', async (_, requestAccess) => {
  await publishPayloads('north', 1);
  const pump = subscribeToPump(requestAccess);
  await expect.poll(pump.getStatus, POLL_OPTIONS).toBe('refused');
  expect(pump.getValue()).toBeUndefined();
});

test('readings resume with new credentials after the connection drops', async () => {
  const requestAccess = vi.fn(() => createAccess('north'));
  const pump = subscribeToPump(requestAccess);
  await expect.poll(pump.getStatus, POLL_OPTIONS).toBe('connected');
  requestAccess.mockRejectedValueOnce(new Error('no network'));
  broker.dropConnections();
  await publishPayloads('north', 7);
  await expect.poll(pump.getValue, POLL_OPTIONS).toBe(7);
  expect(requestAccess).toHaveBeenCalledTimes(3);
});

test.each([
  ['malformed', () => '{'],
  [
    'oversized',
    () =>
      JSON.stringify({ value: -1, unit: 'C', at: new Date(Date.now() + 20_000), padding: 'x'.repeat(2000) }),
  ],
])('a %s message does not affect later readings', async (_, buildPayload) => {
  const pump = subscribeToPump(() => createAccess('north'));
  await expect.poll(pump.getStatus, POLL_OPTIONS).toBe('connected');
  await publishPayloads('north', buildPayload(), 5);
  await expect.poll(pump.getValue, POLL_OPTIONS).toBe(5);
});

test('a burst of messages is delivered in batches', async () => {
  const pump = subscribeToPump(() => createAccess('north'));
  await expect.poll(pump.getStatus, POLL_OPTIONS).toBe('connected');
  await publishPayloads('north', ...Array.from({ length: 200 }, (_, index) => index + 1));
  await expect.poll(pump.getValue, POLL_OPTIONS).toBe(200);
  expect(pump.updates.length).toBeLessThan(100);
});

test('a missing setting is distinguished from a lost connection', async () => {
  const pump = subscribeToPump(() => Promise.reject(createNotConfiguredError('MQTT_URL')));
  await expect.poll(pump.getStatus, POLL_OPTIONS).toBe('unconfigured');
});

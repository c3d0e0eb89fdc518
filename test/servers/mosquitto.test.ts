import { randomUUID } from 'node:crypto';
import type { BrokerAccess, DeviceReadings } from '@nearhand/shared/assets';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { ReadingsFeed } from '../../apps/mobile/src/services/assets/readings-feed';
import { connectSensor } from '../../dev/harness/sensors';

type Organisation = 'NORTH' | 'SOUTH';
const POLL_OPTIONS = { timeout: 20_000 };
let deviceId: string;

beforeEach(() => {
  deviceId = randomUUID();
});

function getBrokerUrl(organisation: Organisation, login: 'SENSORS' | 'READER') {
  const name = `MOSQUITTO_${organisation}_${login}`;
  const address = process.env[name];
  if (!address) throw new Error(`Set ${name} to the broker's address, with the login in it.`);
  return address;
}

function getReaderAccess(organisation: Organisation): BrokerAccess {
  const { origin, username, password } = new URL(getBrokerUrl(organisation, 'READER'));
  return { url: origin, username, password, expiresAt: null };
}

async function publishReading(address: string, metric: string, value: number, at = Date.now()) {
  const sensor = await connectSensor(address, deviceId);
  await sensor.publishReading(metric, { value, unit: 'C', at });
  await sensor.disconnect();
}

function subscribeToDevice(access: BrokerAccess) {
  let latest: DeviceReadings = { brokerStatus: 'connecting', series: [] };
  const feed = new ReadingsFeed({ requestAccess: async () => access, getTime: Date.now });
  onTestFinished(feed.subscribe(deviceId, (readings) => (latest = readings)));
  return {
    feed,
    getLatest: () => latest,
    getValues: () => Object.fromEntries(latest.series.map(({ metric, value }) => [metric, value])),
  };
}

test('a retained reading keeps its original timestamp', async () => {
  const at = Date.now() - 11 * 60_000;
  await publishReading(getBrokerUrl('NORTH', 'SENSORS'), 'temp', 1, at);
  await expect
    .poll(subscribeToDevice(getReaderAccess('NORTH')).getLatest, POLL_OPTIONS)
    .toMatchObject({ series: [{ value: 1, at }] });
});

test('readings resume after a reconnection', async () => {
  const north = subscribeToDevice(getReaderAccess('NORTH'));
  await expect.poll(north.getLatest, POLL_OPTIONS).toMatchObject({ brokerStatus: 'connected' });
  north.feed.reconnect();
  await publishReading(getBrokerUrl('NORTH', 'SENSORS'), 'temp', 83);
  await expect.poll(north.getValues, POLL_OPTIONS).toEqual({ temp: 83 });
});

test('an organisation gets nothing from the same device id of another', async () => {
  const [north, south] = [
    subscribeToDevice(getReaderAccess('NORTH')),
    subscribeToDevice(getReaderAccess('SOUTH')),
  ];
  // Each one's last value is sent after one of the other's, so a leak would have arrived by then.
  for (const value of [1, 2]) {
    await publishReading(getBrokerUrl('NORTH', 'SENSORS'), 'north', value);
    await publishReading(getBrokerUrl('SOUTH', 'SENSORS'), 'south', value);
  }
  await expect.poll(north.getValues, POLL_OPTIONS).toEqual({ north: 2 });
  await expect.poll(south.getValues, POLL_OPTIONS).toEqual({ south: 2 });
});

test("one organisation's login is refused at the other's address", async () => {
  const subscription = subscribeToDevice({ ...getReaderAccess('SOUTH'), url: getReaderAccess('NORTH').url });
  await expect.poll(subscription.getLatest, POLL_OPTIONS).toEqual({ brokerStatus: 'refused', series: [] });
});

test("a member's login cannot publish a reading", async () => {
  const north = subscribeToDevice(getReaderAccess('NORTH'));
  await publishReading(getBrokerUrl('NORTH', 'READER'), 'forged', 1);
  await publishReading(getBrokerUrl('NORTH', 'SENSORS'), 'real', 2);
  await expect.poll(north.getValues, POLL_OPTIONS).toEqual({ real: 2 });
});

import { randomUUID } from 'node:crypto';
import { ReadingsFeed } from '@nearhand/media/readings';
import { isStale, type BrokerAccess, type DeviceReadings } from '@nearhand/shared/assets';
import mqtt from 'mqtt';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

type Organisation = 'NORTH' | 'SOUTH';
const PATIENT = { timeout: 20_000 };
let deviceId: string;

beforeEach(() => {
  deviceId = randomUUID();
});

function addressOf(organisation: Organisation, login: 'SENSORS' | 'READER') {
  const name = `MOSQUITTO_${organisation}_${login}`;
  const address = process.env[name];
  if (!address) throw new Error(`Set ${name} to the broker's address, with the login in it.`);
  return address;
}

function readerOf(organisation: Organisation): BrokerAccess {
  const { origin, username, password } = new URL(addressOf(organisation, 'READER'));
  return { url: origin, username, password, expiresAt: null };
}

async function publish(address: string, metric: string, value: number, at = Date.now()) {
  const client = await mqtt.connectAsync(address, { reconnectPeriod: 0 });
  await client.publishAsync(
    `assets/${deviceId}/${metric}`,
    JSON.stringify({ value, unit: 'C', at: new Date(at) }),
    { qos: 1, retain: true },
  );
  await client.endAsync();
}

function watch(access: BrokerAccess) {
  let latest: DeviceReadings = { link: 'connecting', series: [] };
  const feed = new ReadingsFeed({ requestAccess: async () => access, now: Date.now });
  onTestFinished(feed.watch(deviceId, (readings) => (latest = readings)));
  return {
    feed,
    latest: () => latest,
    values: () => Object.fromEntries(latest.series.map(({ metric, value }) => [metric, value])),
  };
}

test('retained and live readings arrive, and resume after a reconnection', async () => {
  const sensors = addressOf('NORTH', 'SENSORS');
  await publish(sensors, 'old', 1, Date.now() - 11 * 60_000);
  const north = watch(readerOf('NORTH'));
  await expect.poll(north.values, PATIENT).toEqual({ old: 1 });

  await publish(sensors, 'temp', 82.4);
  await expect.poll(north.values, PATIENT).toEqual({ old: 1, temp: 82.4 });
  expect(north.latest().series.map((reading) => isStale(reading, Date.now()))).toEqual([true, false]);

  north.feed.reconnect();
  await publish(sensors, 'temp', 83);
  await expect.poll(north.values, PATIENT).toEqual({ old: 1, temp: 83 });
});

test('an organisation gets nothing from the same device id of another', async () => {
  const [north, south] = [watch(readerOf('NORTH')), watch(readerOf('SOUTH'))];
  // Each one's last value is sent after one of the other's, so a leak would have arrived by then.
  for (const value of [1, 2]) {
    await publish(addressOf('NORTH', 'SENSORS'), 'north', value);
    await publish(addressOf('SOUTH', 'SENSORS'), 'south', value);
  }
  await expect.poll(north.values, PATIENT).toEqual({ north: 2 });
  await expect.poll(south.values, PATIENT).toEqual({ south: 2 });
});

test("one organisation's login is refused at the other's address", async () => {
  const stranger = watch({ ...readerOf('SOUTH'), url: readerOf('NORTH').url });
  await expect.poll(stranger.latest, PATIENT).toEqual({ link: 'refused', series: [] });
});

test("a member's login cannot publish a reading", async () => {
  const north = watch(readerOf('NORTH'));
  await publish(addressOf('NORTH', 'READER'), 'forged', 1);
  await publish(addressOf('NORTH', 'SENSORS'), 'real', 2);
  await expect.poll(north.values, PATIENT).toEqual({ real: 2 });
});

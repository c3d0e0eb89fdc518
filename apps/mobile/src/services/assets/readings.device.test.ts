import { EventEmitter } from 'node:events';
import type { DeviceReadings } from '@nearhand/shared/assets';
import type { MqttClient } from 'mqtt';
import { AppState } from 'react-native';
import { createReadingsSource } from './readings.api';

const mockConnect = jest.fn();

jest.mock('./load-mqtt', () => ({ loadMqtt: async () => ({ connect: mockConnect }) }));
jest.mock('../invoke-operation', () => ({
  invokeOperation: async () => ({
    url: 'ws://127.0.0.1',
    username: 'reader',
    password: 'secret',
    expiresAt: null,
  }),
}));

/** A client that connects, delivers one retained `value` and never reports a disconnection. */
function createFakeClient(value: number) {
  const client = Object.assign(new EventEmitter(), {
    end: jest.fn(),
    subscribe(_topics: string[], onSubscribed: (error: null) => void) {
      onSubscribed(null);
      client.emit('message', 'assets/pump/temp', JSON.stringify({ value, unit: 'C', at: new Date() }));
    },
  });
  setTimeout(() => client.emit('connect'));
  return client as unknown as MqttClient;
}

test('readings resume after the app was suspended for two minutes', async () => {
  jest.useFakeTimers();
  mockConnect
    .mockImplementationOnce(() => createFakeClient(1))
    .mockImplementationOnce(() => createFakeClient(2));
  let latest: DeviceReadings | undefined;
  const unsubscribe = createReadingsSource('pump').subscribe({
    next: (readings) => (latest = readings),
    error: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(latest?.series[0]?.value).toBe(1);

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  await jest.advanceTimersByTimeAsync(1000);
  expect(latest?.series[0]?.value).toBe(2);
  unsubscribe();
});

import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { subscribeToRotationRate } from './rotation-rate';

jest.mock('expo-sensors', () => ({ DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() } }));

test.each([
  ['the magnitude of the rotation rate', { alpha: 30, beta: 0, gamma: -40, timestamp: 0 }, [[50]]],
  ['nothing on a device without a gyroscope', null, []],
])('reports %s', (_name, rotationRate, expectedCalls) => {
  const listener = jest.fn();
  subscribeToRotationRate(100, listener);
  jest.mocked(DeviceMotion.addListener).mock.lastCall![0]({ rotationRate } as DeviceMotionMeasurement);
  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('unsubscribing stops the sensor', () => {
  const remove = jest.fn();
  jest.mocked(DeviceMotion.addListener).mockReturnValue({ remove });
  subscribeToRotationRate(100, jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

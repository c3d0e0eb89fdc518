import { registerPushAddress, unregisterPushAddress } from '@nearhand/shared/reach';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { setAppDependencies, type AppDependencies } from '../../config/dependencies';
import '../../store/reach/push.listener';
import { sessionChanged } from '../../store/session.slice';
import { createStore } from '../../store/store';
import { invokeOperation } from '../invoke-operation';
import { createPushChannel } from './push-channel';
import { registerDevice } from './push.api';

jest.mock('../invoke-operation', () => ({ invokeOperation: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const push = createPushChannel({});
const address = { platform: Platform.OS, token: 'device-token' };
const setPermission = (granted: boolean, canAskAgain: boolean) =>
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted, canAskAgain } as never);
const signOut = () => createStore().dispatch(sessionChanged({ status: 'signed-out' }));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setAppDependencies({ push } as AppDependencies);
  setPermission(true, true);
});

test.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('granted=%s with canAskAgain=%s maps to the status %s', async (granted, canAskAgain, expected) => {
  setPermission(granted, canAskAgain);
  expect(await push.getStatus()).toBe(expected);
});

test('notification channels are created on Android only', async () => {
  await push.requestPermission();
  const channelIds = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['calls', 'updates'] : []);
});

test('the native device token is registered with the server', async () => {
  await registerDevice();
  expect(invokeOperation).toHaveBeenCalledWith(registerPushAddress, { address });
});

test('no token is requested without the permission', async () => {
  setPermission(false, true);
  await registerDevice();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('sign-out invalidates the token on the platform', async () => {
  await registerDevice();
  signOut();
  await waitFor(() => expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled());
});

test('sign-out retries a failed unregistration until it succeeds', async () => {
  await registerDevice();
  jest.mocked(invokeOperation).mockClear().mockRejectedValueOnce(new Error('offline'));
  signOut();
  await jest.advanceTimersByTimeAsync(60_000);
  const expectedCall = [unregisterPushAddress, { address }];
  expect(jest.mocked(invokeOperation).mock.calls).toEqual([expectedCall, expectedCall]);
});

import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { DevicePermissions, PersistentPermission } from './permission.types';

type PermissionCall = () => Promise<{ granted: boolean }>;

const PERMISSION_APIS: Record<PersistentPermission, { get: PermissionCall; request: PermissionCall }> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export const devicePermissions: DevicePermissions = {
  isGranted: async (kind) => (await PERMISSION_APIS[kind].get()).granted,
  request: async (kind) => (await PERMISSION_APIS[kind].request()).granted,
  openSettings: () => Linking.openSettings(),
  // Android's camera is a separate app with its own microphone permission. On iOS it runs inside this app.
  requiredForCapture: {
    photo: ['camera'],
    video: Platform.OS === 'ios' ? ['camera', 'microphone'] : ['camera'],
  },
};

import { AppError } from '@nearhand/shared/core';
import { MAX_RETRY_COUNT, type MediaStore, type OutboxRemote } from '@nearhand/shared/offline';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getPendingResultAsync, launchCameraAsync, type ImagePickerResult } from 'expo-image-picker';
import { getLastKnownPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { renderSignedIn, TEST_MEMBER } from '../../__tests__/render-signed-in';
import { setAppDependencies, type AppDependencies } from '../../config/dependencies';
import { generateId } from '../../services/ids';
import { createTemporaryFile } from '../../services/offline/local-files';
import { getRecordStorage } from '../../storage/offline/device-storage';
import { getOfflineSession } from '../../store/offline/offline-session';
import { selectLocalCaptures } from '../../store/offline/offline.slice';
import { refreshDeniedPermissions } from '../../store/offline/permissions';
import { preferencesChanged } from '../../store/preferences.slice';
import { CaptureStrip } from './CaptureStrip';

const mockResize = jest.fn();
const mockCreateTemporaryFile = createTemporaryFile;
const mockRemote: OutboxRemote = {
  writeRun: async () => undefined,
  createCapture: async () => 'queued',
  setUploadState: async () => undefined,
  isReachable: async () => true,
};

jest.mock('../../services/offline/outbox.api', () => ({ createOutboxRemote: () => mockRemote }));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('../marks/PhotoMarkup', () => {
  const { View } = require('react-native');
  return { PhotoMarkup: (props: object) => <View testID="photo-markup" {...props} /> };
});
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 4000,
    height: 3000,
    release: jest.fn(),
    saveAsync: async () => ({
      ...mockCreateTemporaryFile('resized', 'photo.jpg', 'image/jpeg'),
      base64: 'AAAA',
    }),
  };
  const context = {
    resize(size: unknown) {
      mockResize(size);
      return this;
    },
    renderAsync: async () => image,
    release: jest.fn(),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

const CONTEXT = { runId: 'run', stepId: 'step-7' };
const putFile = jest.fn<Promise<void>, Parameters<MediaStore['put']>>();

jest.mock('../../services/offline/captures.api', () => ({
  ...jest.requireActual('../../services/offline/captures.api'),
  createCapturesSource: () => null,
}));

function mockPermission(permissionCall: unknown, granted: boolean) {
  (permissionCall as jest.Mock).mockResolvedValue({ granted });
}

function createCameraResult(content: string): ImagePickerResult {
  return {
    canceled: false,
    assets: [{ ...createTemporaryFile(content, 'IMG_0001.jpg', 'image/jpeg'), width: 4000, height: 3000 }],
  };
}

async function renderStrip() {
  const { store } = renderSignedIn(<CaptureStrip filter={CONTEXT} context={CONTEXT} />, {
    ...TEST_MEMBER,
    id: generateId(),
  });
  const session = await act(() => store.dispatch(getOfflineSession()));
  return { store, session, getCaptures: () => selectLocalCaptures(store.getState()) };
}

async function pressAddPhoto() {
  await act(async () => fireEvent.press(screen.getByTestId('add-photo')));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAppDependencies({ mediaStore: { put: putFile } } as unknown as AppDependencies);
  mockPermission(Camera.requestCameraPermissionsAsync, true);
  jest.mocked(launchCameraAsync).mockImplementation(async () => createCameraResult('original'));
});

test('a photo is shrunk to 1920 px and queued with its step', async () => {
  const { getCaptures } = await renderStrip();
  await pressAddPhoto();
  await screen.findByText('Queued');
  expect(mockResize).toHaveBeenCalledWith({ width: 1920, height: 1440 });
  expect(getCaptures()).toMatchObject([
    { ...CONTEXT, type: 'photo', thumbnail: 'data:image/jpeg;base64,AAAA' },
  ]);
});

test('an empty camera file asks for a retake and creates no capture', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(createCameraResult(''));
  const { getCaptures } = await renderStrip();
  await pressAddPhoto();
  await screen.findByText(/Take it again/);
  expect(getCaptures()).toEqual([]);
});

test('a photo that Android delivers after killing the app is queued with its step', async () => {
  const { session, getCaptures } = await renderStrip();
  const interruptedRecord = { version: 1, id: 'interrupted', context: CONTEXT, takenAt: 1, media: null };
  await getRecordStorage(session.member.id, 'intake').write(interruptedRecord.id, interruptedRecord);
  jest.mocked(getPendingResultAsync).mockResolvedValue(createCameraResult('original'));
  await act(() => session.intake.recoverInterrupted());
  expect(getCaptures()).toMatchObject([{ ...CONTEXT, id: 'interrupted', uploadState: 'queued' }]);
});

// The rules accept a capture with a `callId` only from a participant of that call.
test("a marked-up copy does not inherit the original's call", async () => {
  const { session, getCaptures } = await renderStrip();
  const createPhoto = () => createTemporaryFile('photo', 'photo.jpg', 'image/jpeg');
  await act(() => session.intake.addCapture(createPhoto(), { ...CONTEXT, callId: 'call' }));
  fireEvent.press(screen.getByTestId('capture-queued'));
  await waitFor(() => expect(screen.getByTestId('mark-up-photo')).toBeEnabled());
  fireEvent.press(screen.getByTestId('mark-up-photo'));
  await act(() => screen.getByTestId('photo-markup').props.onSave(createPhoto()));
  expect(getCaptures()).toMatchObject([{ callId: 'call' }, { ...CONTEXT, callId: null }]);
});

test('pressing "Failed, retry" uploads the capture again', async () => {
  putFile.mockRejectedValue(new AppError('unavailable', 'offline.errors.storeFailed'));
  const { session } = await renderStrip();
  session.outbox.setOnline(true);
  await pressAddPhoto();
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(putFile).toHaveBeenCalledTimes(1 + MAX_RETRY_COUNT);

  putFile.mockResolvedValue();
  fireEvent.press(screen.getByText('Failed, retry'));
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

describe('camera permission', () => {
  test('is not requested before first use', async () => {
    await renderStrip();
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a denial shows a banner that opens the settings', async () => {
    mockPermission(Camera.requestCameraPermissionsAsync, false);
    await renderStrip();
    await pressAddPhoto();
    fireEvent.press(await screen.findByText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('the banner disappears after the permission is granted in the settings', async () => {
    mockPermission(Camera.requestCameraPermissionsAsync, false);
    const { store } = await renderStrip();
    await pressAddPhoto();
    await screen.findByTestId('permission-banner');
    mockPermission(Camera.getCameraPermissionsAsync, true);
    await act(() => store.dispatch(refreshDeniedPermissions()));
    expect(screen.queryByTestId('permission-banner')).toBeNull();
  });
});

test.each([
  { shareLocation: false, granted: true, expectedLatitude: null },
  { shareLocation: true, granted: false, expectedLatitude: null },
  { shareLocation: true, granted: true, expectedLatitude: 48 },
])(
  'latitude is $expectedLatitude with sharing $shareLocation and permission $granted',
  async ({ shareLocation, granted, expectedLatitude }) => {
    mockPermission(requestForegroundPermissionsAsync, granted);
    (getLastKnownPositionAsync as jest.Mock).mockResolvedValue({ coords: { latitude: 48, longitude: 2 } });
    const { store, getCaptures } = await renderStrip();
    act(() => void store.dispatch(preferencesChanged({ shareLocation })));
    await pressAddPhoto();
    await waitFor(() => expect(getCaptures()).toMatchObject([{ lat: expectedLatitude }]));
  },
);

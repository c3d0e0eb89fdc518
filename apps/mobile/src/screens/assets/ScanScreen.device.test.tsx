import { EMPTY_ASSET_FIELDS, type Asset } from '@nearhand/shared/assets';
import { AppError, type Role } from '@nearhand/shared/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderSignedIn, TEST_MEMBER } from '../../__tests__/render-signed-in';
import { fetchAssetsByTags } from '../../services/assets/assets.api';
import { invokeOperation } from '../../services/invoke-operation';
import { devicePermissions } from '../../services/offline/permissions';
import { ScanScreen } from './ScanScreen';

const PUMP = { ...EMPTY_ASSET_FIELDS, id: 'pump', tag: 'PMP-014', name: 'Cooling water pump' } as Asset;
const mockNavigate = jest.fn();
const mockResize = jest.fn().mockReturnThis();

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));
jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class CameraView extends Component {
    async takePictureAsync() {
      return { uri: 'file:///photo.jpg' };
    }
    render() {
      return <View {...this.props} />;
    }
  }
  return { CameraView };
});
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 3000,
    height: 4000,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///resized.jpg', base64: 'anBlZw==' }),
  };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => ({ resize: mockResize, renderAsync: async () => image, release: jest.fn() }),
    },
  };
});
jest.mock('../../services/offline/local-files', () => ({ deleteTemporaryFile: jest.fn() }));
jest.mock('../../services/offline/permissions', () => ({ devicePermissions: { request: jest.fn() } }));
jest.mock('../../services/assets/assets.api', () => ({ fetchAssetsByTags: jest.fn() }));
jest.mock('../../services/assets/cached-assets', () => ({ readCachedAssets: async () => [] }));
jest.mock('../../services/invoke-operation', () => ({ invokeOperation: jest.fn() }));

function renderScanScreen({ role = 'technician' as Role, granted = true } = {}) {
  jest.mocked(devicePermissions.request).mockResolvedValue(granted);
  renderSignedIn(<ScanScreen />, { ...TEST_MEMBER, role });
}

async function scanCode(data: string) {
  fireEvent(await screen.findByTestId('scanner-view'), 'barcodeScanned', { type: 'qr', data });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(fetchAssetsByTags).mockResolvedValue([PUMP]);
});

test('a code that stays in view opens its asset once', async () => {
  renderScanScreen();
  await scanCode('pmp-014');
  await waitFor(() => expect(mockNavigate).toHaveBeenCalledWith('AssetDetail', { assetId: 'pump' }));
  await scanCode('pmp-014');
  expect(fetchAssetsByTags).toHaveBeenCalledTimes(1);
});

test.each([
  ['author', 1],
  ['technician', 0],
] as const)('for an unknown tag the role %s gets %i create buttons', async (role, expectedCount) => {
  renderScanScreen({ role });
  await scanCode('FAN-031');
  await screen.findByTestId('scan-result');
  expect(screen.queryAllByTestId('scan-create')).toHaveLength(expectedCount);
});

test('creation is not offered when the server is unreachable', async () => {
  jest.mocked(fetchAssetsByTags).mockRejectedValue(new AppError('unavailable', 'common.errors.noConnection'));
  renderScanScreen({ role: 'author' });
  await scanCode('FAN-031');
  await screen.findByText('Cannot check this tag');
  expect(screen.queryByTestId('scan-create')).toBeNull();
});

test('a photo is downscaled before it is sent for OCR', async () => {
  jest.mocked(invokeOperation).mockResolvedValue({ tag: null, tagCandidates: [], fields: {} });
  renderScanScreen();
  fireEvent(await screen.findByTestId('scanner-view'), 'cameraReady');
  fireEvent.press(screen.getByTestId('read-text'));
  await screen.findByText('No tag found');
  expect(mockResize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  expect(jest.mocked(invokeOperation).mock.calls[0]?.[1]).toEqual({ photoBase64: 'anBlZw==' });
});

test('the camera is not mounted without permission', async () => {
  renderScanScreen({ granted: false });
  await screen.findByTestId('permission-banner');
  expect(screen.queryByTestId('scanner-view')).toBeNull();
});

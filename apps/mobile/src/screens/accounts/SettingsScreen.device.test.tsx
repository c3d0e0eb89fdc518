import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../__tests__/render-signed-in';
import { SettingsScreen } from './SettingsScreen';

jest.mock('../../services/sources', () => ({
  createDocumentSource: (path) => ({ key: path, subscribe: () => jest.fn() }),
}));

test('location sharing is off until the user turns it on', async () => {
  const { store } = renderSignedIn(<SettingsScreen />);
  expect(store.getState().preferences.shareLocation).toBe(false);
  fireEvent(await screen.findByTestId('setting-location'), 'valueChange', true);
  expect(store.getState().preferences.shareLocation).toBe(true);
});

import { createStep, linkSequentially, saveDraft, type Draft } from '@nearhand/shared/instructions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState } from 'react-native';
import { renderSignedIn } from '../../../__tests__/render-signed-in';
import { invokeOperation } from '../../../services/invoke-operation';
import { DraftEditor } from './DraftEditor';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('../../../services/invoke-operation', () => ({
  invokeOperation: jest.fn(async () => ({ revision: 2, editedAt: 0 })),
}));
jest.mock('../../../services/instructions/instructions.api', () => ({ createVersionsSource: () => null }));
jest.mock('../../../services/offline/local-files', () => ({ getFileSize: async () => 1000 }));
jest.mock('../../../hooks/offline/useMediaUpload', () => ({
  useMediaUpload: () => ({
    progress: null,
    uploadMedia: async () => ({ storageKey: 'plant/instructions/check/clip.mov' }),
  }),
}));
jest.mock('../../knowledge/KnowledgeLinkPicker', () => ({ KnowledgeLinkPicker: () => null }));
jest.mock('../../marks/BoardEditor', () => ({ BoardEditor: () => null }));
jest.mock('../../marks/PhotoMarkup', () => ({ PhotoMarkup: () => null }));
jest.mock('../StepMediaItem', () => ({ StepMediaItem: () => null }));

const draft: Draft = {
  version: 1,
  revision: 1,
  editedByName: 'Author',
  editedAt: 0,
  content: {
    details: { title: 'Check', assetId: null, assetTag: null, assetType: null },
    steps: linkSequentially([
      createStep({
        id: 'measure',
        title: 'Measure',
        input: { kind: 'number', unit: null, min: null, max: 80 },
      }),
      createStep({ id: 'grease', title: 'Grease' }),
    ]),
  },
};

function pressElement(element: ReturnType<typeof screen.getByTestId>) {
  return act(async () => fireEvent.press(element));
}

function moveAppToBackground() {
  return act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );
}

function getLastSaveInput() {
  return jest
    .mocked(invokeOperation)
    .mock.calls.filter(([operation]) => operation === saveDraft)
    .at(-1)?.[1];
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  renderSignedIn(
    <DraftEditor instructionId="check" draft={draft} unsavedEdits={null} onStartNewDraft={jest.fn()} />,
  );
  await pressElement(screen.getByTestId('step-row-1'));
});

test('an edit is saved as soon as the app enters the background', async () => {
  fireEvent.changeText(screen.getByTestId('step-title-field'), 'Measure twice');
  await moveAppToBackground();
  expect(getLastSaveInput()).toMatchObject({ patch: { changedSteps: [{ title: 'Measure twice' }] } });
});

test('a video from the photo library is attached to the step', async () => {
  const asset = { uri: 'file:///cache/clip.mov', width: 1920, height: 1080 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await pressElement(screen.getByTestId('add-step-media'));
  await moveAppToBackground();
  expect(getLastSaveInput()).toMatchObject({ patch: { changedSteps: [{ media: [{ kind: 'video' }] }] } });
});

test('a new rule appears in the flow pane', async () => {
  await pressElement(screen.getByTestId('add-rule'));
  await pressElement(screen.getByText('Flow'));
  expect(screen.getByText('> 80 → 2')).toBeOnTheScreen();
});

import { editKnowledgeItem, type KnowledgeItem } from '@nearhand/shared/knowledge';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { renderSignedIn, TEST_MEMBER } from '../../__tests__/render-signed-in';
import { invokeOperation } from '../../services/invoke-operation';
import { showError } from '../../services/toast';
import { VideoItemView } from './VideoItemView';

const mockEvents = new EventEmitter();
/** The members of expo-video's native `VideoPlayer` that the view uses. */
const mockPlayer = {
  status: 'loading',
  currentTime: 0,
  play: jest.fn(),
  pause: jest.fn(),
  addListener(name: string, listener: () => void) {
    mockEvents.on(name, listener);
    return { remove: () => mockEvents.off(name, listener) };
  },
};
let mockIsFocused = true;

jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockIsFocused,
}));
jest.mock('../../hooks/offline/useMediaUrl', () => ({
  useMediaUrl: (key: string | null) => ({ status: 'ready', data: key && `https://files.test/${key}` }),
}));
jest.mock('../../services/invoke-operation');
jest.mock('../../services/toast');

const CHAPTER = { startSec: 70.4, title: 'Remove the guard', keywords: ['guard'] };
const ITEM = {
  id: 'item',
  kind: 'video',
  storageKey: 'plant/knowledge/item/source.mp4',
  chapters: [{ startSec: 0, title: '', keywords: [] }, CHAPTER].map((chapter) => ({
    ...chapter,
    thumbnailKey: null,
  })),
  assets: [],
  suggestedAssets: [],
} as Partial<KnowledgeItem> as KnowledgeItem;

const emitStatus = (status: string) => act(() => void mockEvents.emit('statusChange', { status }));

function submitChapterTitle(title: string) {
  renderSignedIn(<VideoItemView item={ITEM} />, { ...TEST_MEMBER, role: 'author' });
  fireEvent.press(screen.getByLabelText('Edit “Remove the guard”'));
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.press(screen.getByText('Save'));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayer.currentTime = 0;
  mockIsFocused = true;
});

test('the initial position is applied only once the player has loaded', () => {
  renderSignedIn(<VideoItemView item={ITEM} initialSec={42} />);
  expect(mockPlayer.currentTime).toBe(0);
  emitStatus('readyToPlay');
  expect(mockPlayer.currentTime).toBe(42);
});

test('buffering does not repeat the last seek', () => {
  renderSignedIn(<VideoItemView item={ITEM} initialSec={42} />);
  emitStatus('readyToPlay');
  mockPlayer.currentTime = 60;
  emitStatus('loading');
  emitStatus('readyToPlay');
  expect(mockPlayer.currentTime).toBe(60);
});

test('pressing a chapter plays from its start', () => {
  renderSignedIn(<VideoItemView item={ITEM} />);
  emitStatus('readyToPlay');
  fireEvent.press(screen.getByText('Remove the guard'));
  expect(mockPlayer.currentTime).toBe(70.4);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('the video pauses when another screen covers it', () => {
  renderSignedIn(<VideoItemView item={ITEM} />);
  mockIsFocused = false;
  screen.rerender(<VideoItemView item={ITEM} />);
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test('a player error shows a message', () => {
  renderSignedIn(<VideoItemView item={ITEM} />);
  emitStatus('error');
  expect(screen.getByText(/could not be played/)).toBeOnTheScreen();
});

test('a technician has no edit buttons', () => {
  renderSignedIn(<VideoItemView item={ITEM} />);
  expect(screen.queryAllByTestId('edit')).toEqual([]);
});

test('renaming a chapter retains its fractional start', async () => {
  submitChapterTitle('Guard');
  const edit = { kind: 'chapter', previous: CHAPTER, next: { ...CHAPTER, title: 'Guard' } };
  await waitFor(() =>
    expect(invokeOperation).toHaveBeenCalledWith(editKnowledgeItem, { itemId: 'item', edit }),
  );
});

test('a failed save retains the typed text', async () => {
  jest.mocked(invokeOperation).mockRejectedValueOnce(new Error('Network request failed'));
  submitChapterTitle('Guard');
  await waitFor(() => expect(showError).toHaveBeenCalled());
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Guard');
});

import {
  BLANK_SHEET,
  createBoardDrawing,
  MAX_EMBEDDED_BOARD_ITEMS,
  type BoardItem,
} from '@nearhand/shared/marks';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderSignedIn } from '../../__tests__/render-signed-in';
import { BoardEditor } from './BoardEditor';

// jest-expo does not mock this native module. A blank sheet imports it and never renders it.
jest.mock('react-native-webview', () => ({}));

function createDot(id: string): BoardItem {
  const shape = { kind: 'freehand' as const, color: 'blue' as const, points: [0.5, 0.5], text: null };
  return createBoardDrawing({ id, shape }, BLANK_SHEET, { authorId: 'author', createdAt: 0 });
}

/** Opens the editor on a 400×400 canvas. */
async function openEditor({ value = [] as BoardItem[], baseItems = [] as BoardItem[] } = {}) {
  const onChange = jest.fn<void, [BoardItem[]]>();
  renderSignedIn(<BoardEditor value={value} baseItems={baseItems} onChange={onChange} />);
  fireEvent.press(await screen.findByTestId('edit-board'));
  await act(async () =>
    fireEvent(screen.getByTestId('drawing-canvas'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 400 } },
    }),
  );
  await screen.findByTestId('canvas-input', {}, { timeout: 30_000 });
  return { getSavedItems: () => onChange.mock.lastCall?.[0] };
}

async function selectTool(tool: string) {
  await act(async () => fireEvent.press(screen.getByTestId(`tool-${tool}`)));
}

async function dragFinger(endState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-drag'), [
      { state: State.BEGAN, x: 100, y: 100 },
      { state: State.ACTIVE, x: 100, y: 100 },
      { state: State.ACTIVE, x: 300, y: 200 },
      { state: endState, x: 300, y: 200 },
    ]),
  );
}

test('a finger drag saves a stroke in normalised coordinates', async () => {
  const { getSavedItems } = await openEditor();
  await dragFinger();
  expect(getSavedItems()).toMatchObject([
    { authorId: 'tech', data: { kind: 'freehand', points: [0.25, 0.25, 0.75, 0.5] } },
  ]);
});

test('a stroke after a pinch accounts for the zoom', async () => {
  const { getSavedItems } = await openEditor();
  const focus = { focalX: 200, focalY: 200 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-pinch'), [
      { state: State.BEGAN, scale: 1, ...focus },
      { state: State.ACTIVE, scale: 1, ...focus },
      { state: State.ACTIVE, scale: 2, ...focus },
    ]),
  );
  await dragFinger();
  expect(getSavedItems()).toMatchObject([{ data: { points: [0.375, 0.375, 0.625, 0.5] } }]);
});

test('a drag that the system cancels saves nothing', async () => {
  const { getSavedItems } = await openEditor();
  await dragFinger(State.CANCELLED);
  expect(getSavedItems()).toBeUndefined();
});

test('the text tool saves the typed label', async () => {
  const { getSavedItems } = await openEditor();
  await selectTool('text');
  await dragFinger();
  fireEvent.changeText(screen.getByTestId('label-text'), 'Leak here');
  fireEvent.press(screen.getByTestId('add-label'));
  expect(getSavedItems()).toMatchObject([
    { kind: 'text', data: { text: 'Leak here', points: [0.25, 0.25] } },
  ]);
});

test("undo is disabled for the author's drawing", async () => {
  await openEditor({ baseItems: [createDot('author-dot')] });
  expect(screen.getByTestId('undo-mark')).toBeDisabled();
});

test('a stroke on a full board is rejected with a message', async () => {
  const value = Array.from({ length: MAX_EMBEDDED_BOARD_ITEMS }, (_, index) => createDot(`dot-${index}`));
  const { getSavedItems } = await openEditor({ value });
  await dragFinger();
  await screen.findByText(/whiteboard is full/, {}, { timeout: 30_000 });
  expect(getSavedItems()).toBeUndefined();
});

import { AppError } from '@nearhand/shared/core';
import { createStep, linkSequentially, startRun, type Run } from '@nearhand/shared/instructions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { useState } from 'react';
import { AppState, Platform } from 'react-native';
import { renderSignedIn, TEST_MEMBER } from '../../__tests__/render-signed-in';
import { useRunControls } from '../../hooks/instructions/useRunControls';
import { RunnerLayout } from './RunnerLayout';
import { StepCard } from './StepCard';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));
jest.mock('../../services/clock', () => ({ getServerTime: Date.now }));
jest.mock('./SensorReadings', () => ({ SensorReadings: () => null }));
jest.mock('./StepMediaView', () => ({ StepMediaView: () => null }));

const steps = linkSequentially([
  createStep({ id: 'measure', title: 'Measure', input: { kind: 'number', unit: '°C', min: -10, max: 80 } }),
  createStep({ id: 'grease', title: 'Grease' }),
  createStep({ id: 'close', title: 'Close up' }),
]);
const instruction = { id: 'check', orgId: TEST_MEMBER.orgId, title: 'Check', version: 1 };
const saveRun = jest.fn(async (_run: Run) => undefined);

function TestRunner() {
  const [run, setRun] = useState(() =>
    startRun({ id: 'run', instruction, steps, asset: null, technician: TEST_MEMBER, now: 0 }),
  );
  const controls = useRunControls({ run, steps }, [], (changedRun) =>
    saveRun(changedRun).then(() => setRun(changedRun)),
  )!;
  return (
    <RunnerLayout controls={controls} subtitle="" headerAction={null}>
      <StepCard controls={controls} />
    </RunnerLayout>
  );
}

async function typeValue(text: string) {
  await act(async () => fireEvent.changeText(screen.getByTestId('answer-number'), text));
}

function pressConfirm() {
  return act(async () => fireEvent.press(screen.getByTestId('confirm-step')));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  renderSignedIn(<TestRunner />);
  // Flushes the icon font's asynchronous load.
  await act(async () => undefined);
});

test('the number keyboard has a minus key', async () => {
  const expected = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(await screen.findByTestId('answer-number')).toHaveProp('keyboardType', expected);
});

test('a step change plays an impact haptic', async () => {
  await typeValue('-3');
  await pressConfirm();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('an out-of-range value without a note plays a warning haptic', async () => {
  await typeValue('85,5');
  await pressConfirm();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Warning);
});

test('a typed value is saved as soon as the app enters the background', async () => {
  await typeValue('42');
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(saveRun.mock.lastCall?.[0].entry.text).toBe('42');
});

test('a failed write keeps the typed value on the same step', async () => {
  saveRun.mockRejectedValueOnce(new AppError('resource-exhausted', 'common.errors.unexpected'));
  await typeValue('42');
  await pressConfirm();
  expect(screen.getByTestId('answer-number')).toHaveDisplayValue('42');
});

test('a second press during the write does not skip a step', async () => {
  await typeValue('42');
  await act(async () => {
    fireEvent.press(screen.getByTestId('confirm-step'));
    fireEvent.press(screen.getByTestId('confirm-step'));
  });
  expect(screen.getByTestId('step-title')).toHaveTextContent('Grease');
});

test('read aloud speaks the title and the expected range', async () => {
  fireEvent.press(await screen.findByLabelText('Read aloud'));
  expect(Speech.speak).toHaveBeenCalledWith('Measure.\nExpected -10 to 80 °C', expect.anything());
});

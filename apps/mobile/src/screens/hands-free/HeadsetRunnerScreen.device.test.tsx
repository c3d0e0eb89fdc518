import {
  createStep,
  linkSequentially,
  startRun,
  type Instruction,
  type Run,
} from '@nearhand/shared/instructions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import * as Speech from 'expo-speech';
import { useState } from 'react';
import { Platform } from 'react-native';
import { renderSignedIn, TEST_MEMBER } from '../../__tests__/render-signed-in';
import { useRunControls } from '../../hooks/instructions/useRunControls';
import { useRunner } from '../../hooks/instructions/useRunner';
import { startRecognizer } from '../../services/hands-free/recognizer';
import { voiceSession } from '../../services/hands-free/voice-session';
import { HeadsetRunnerScreen } from './HeadsetRunnerScreen';

let mockManufacturer = 'Google';
jest.mock('expo-device', () => ({
  get manufacturer() {
    return mockManufacturer;
  },
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('../../services/hands-free/recognizer', () => ({
  startRecognizer: jest.fn(() => ({ stop: jest.fn() })),
}));
jest.mock('../../hooks/instructions/useRunner', () => ({ useRunner: jest.fn() }));
jest.mock('../../navigation/useParams', () => ({ useParams: () => ({ runId: 'run' }) }));
jest.mock('../../components/hands-free/StepVisuals', () => ({ StepVisuals: () => null }));
jest.mock('../../components/hands-free/OngoingCallBanner', () => ({ OngoingCallBanner: () => null }));

const STEPS = linkSequentially([
  createStep({ id: 'isolate', title: 'Stop the pump', body: 'Use the local switch.' }),
  createStep({
    id: 'measure',
    title: 'Measure the temperature',
    input: { kind: 'number', unit: '°C', min: 20, max: 80 },
  }),
  createStep({ id: 'restart', title: 'Start the pump' }),
]);
const INITIAL_RUN = startRun({
  id: 'run',
  instruction: { id: 'instruction', title: 'Bearing check', version: 1 } as Instruction,
  steps: STEPS,
  asset: null,
  technician: TEST_MEMBER,
  now: 0,
});

function useInMemoryRunner(): ReturnType<typeof useRunner> {
  const [run, setRun] = useState(INITIAL_RUN);
  const controls = useRunControls({ run, steps: STEPS }, [], async (nextRun: Run) => setRun(nextRun))!;
  return { status: 'ready', retry: jest.fn(), data: { ...controls, captures: [], captureContext: {} } };
}

async function renderRunner() {
  voiceSession.startListening('en');
  renderSignedIn(<HeadsetRunnerScreen />);
  await act(async () => undefined);
}

async function finishNarration() {
  await act(async () => {
    jest.mocked(Speech.speak).mock.lastCall![1]!.onDone!();
    jest.advanceTimersByTime(1000);
  });
}

async function emitTranscript(text: string) {
  const { onTranscript } = jest.mocked(startRecognizer).mock.lastCall![0];
  await act(async () => onTranscript({ text, startedAt: Date.now() - 400, endedAt: Date.now() }));
}

async function sayAfterNarration(...texts: string[]) {
  for (const text of texts) {
    await finishNarration();
    await emitTranscript(text);
  }
}

function getSpokenTexts() {
  return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}

function expectStep(order: number) {
  expect(screen.getByTestId('headset-title')).toHaveTextContent(`Step ${order} of 3`);
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  jest.advanceTimersByTime(10_000);
  jest.clearAllMocks();
  jest.mocked(useRunner).mockImplementation(useInMemoryRunner);
  mockManufacturer = 'Google';
});

test('reads the step aloud', async () => {
  await renderRunner();
  expect(getSpokenTexts()).toEqual(['Step 1. Stop the pump. Use the local switch.']);
});

test('"repeat" reads the step again', async () => {
  await renderRunner();
  await sayAfterNarration('repeat');
  expect(getSpokenTexts()[1]).toBe(getSpokenTexts()[0]);
});

test('acknowledges a command on screen and with a haptic', async () => {
  await renderRunner();
  await act(async () => jest.mocked(startRecognizer).mock.lastCall![0].onStatus('listening'));
  await sayAfterNarration('repeat');
  expect(screen.getByText('Heard “repeat”')).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('"back" returns to the previous step', async () => {
  await renderRunner();
  await sayAfterNarration('next', 'forty two', 'next', 'back');
  expectStep(2);
});

test('ignores a command during its own narration', async () => {
  await renderRunner();
  await emitTranscript('next');
  expectStep(1);
});

test('"quiet" ends the narration', async () => {
  await renderRunner();
  await emitTranscript('quiet');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('accepts commands again if the speech engine never reports completion', async () => {
  await renderRunner();
  await act(async () => jest.advanceTimersByTime(30_000));
  await emitTranscript('next');
  expectStep(2);
});

test('ignores a command while the remote participant speaks', async () => {
  await renderRunner();
  act(() => voiceSession.setRemoteSpeaking(true));
  await sayAfterNarration('next');
  act(() => voiceSession.setRemoteSpeaking(false));
  expectStep(1);
});

test('reads a number back without confirming the step', async () => {
  await renderRunner();
  await sayAfterNarration('next', 'forty two');
  expect(getSpokenTexts().at(-1)).toBe('42 °C.');
  expectStep(2);
});

test.each([
  ['number', ['next', 'next']],
  ['note', ['next', 'eighty five', 'next']],
])('"next" does not skip a required %s', async (_input, texts) => {
  await renderRunner();
  await sayAfterNarration(...texts);
  expectStep(2);
});

test('labels contain no RealWear directives on other devices', async () => {
  await renderRunner();
  expect(screen.getByLabelText('Next')).toBeVisible();
  expect(screen.queryAllByLabelText(/hf_/)).toEqual([]);
});

if (Platform.OS === 'android') {
  describe('on RealWear', () => {
    const clickNext = () =>
      act(async () =>
        fireEvent.press(screen.getByLabelText('hf_make_clickable|hf_no_overlay|hf_commands:Next')),
      );
    beforeEach(() => {
      mockManufacturer = 'RealWear inc.';
    });

    test('leaves the microphone to the system recognizer', async () => {
      await renderRunner();
      expect(startRecognizer).not.toHaveBeenCalled();
    });

    test('a click on the control with the directive runs its command', async () => {
      await renderRunner();
      await finishNarration();
      await clickNext();
      expectStep(2);
    });

    test('ignores a click during narration', async () => {
      await renderRunner();
      await clickNext();
      expectStep(1);
    });
  });
}

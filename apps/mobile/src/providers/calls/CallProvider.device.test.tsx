import { useForegroundService } from '@fishjam-cloud/react-native-webrtc';
import {
  createIdleMediaState,
  type MediaEvents,
  type MediaState,
  type PeerFeed,
} from '@nearhand/shared/calls';
import type { CurrentCall } from '@nearhand/shared/reach';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { createNanoEvents } from 'nanoevents';
import { AppState, View } from 'react-native';
import { renderSignedIn } from '../../__tests__/render-signed-in';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useOptionalCallMedia, type CallMedia } from '../../hooks/calls/useCallMedia';
import { runBeforeAcceptCallbacks } from '../../hooks/reach/useBeforeAccept';
import { useCurrentCall } from '../../hooks/reach/useCurrentCall';
import { signOut } from '../../services/accounts/session.api';
import { openCallSession } from '../../services/calls/open-call-session';
import { CallProvider } from './CallProvider';

const mockAddCapture = jest.fn();
const mockReportLowBandwidth = jest.fn(async () => undefined);
let mockGrants: object[] = [];

jest.mock('@fishjam-cloud/react-native-webrtc', () => ({ useForegroundService: jest.fn() }));
jest.mock('react-native-teleport', () => ({
  Portal: 'Portal',
  PortalHost: 'PortalHost',
  PortalProvider: 'PortalProvider',
}));
jest.mock('../../hooks/offline/useCapture', () => ({ useCapture: () => ({ addCapture: mockAddCapture }) }));
jest.mock('../../hooks/reach/useCallActions', () => ({
  useCallActions: () => ({ reportLowBandwidth: mockReportLowBandwidth }),
}));
jest.mock('../../hooks/reach/useCurrentCall', () => ({ useCurrentCall: jest.fn() }));
jest.mock('../../hooks/useLive', () => ({
  useLive: (source: { key: string } | null) => ({
    data: source?.key.includes('remoteControlGrants') ? mockGrants : [],
  }),
}));
jest.mock('../../navigation/screen-cache', () => ({ preloadScreens: jest.fn() }));
jest.mock('../../services/accounts/session.api', () => ({ signOut: jest.fn() }));
jest.mock('../../services/calls/ice-settings.api', () => ({ getIceSettings: async () => ({}) }));
jest.mock('../../services/calls/open-call-session', () => ({ openCallSession: jest.fn() }));
jest.mock('../../services/offline/local-files', () => ({ deleteTemporaryFile: jest.fn() }));
jest.mock('../../services/toast');

let callMedia: CallMedia | null = null;
function MediaProbe() {
  callMedia = useOptionalCallMedia();
  return null;
}

function buildCurrentCall(phase: CurrentCall['phase']) {
  const members = [
    { id: 'tech', status: phase === 'incoming' ? 'ringing' : 'joined' },
    { id: 'expert', status: 'joined' },
  ];
  const call = {
    id: 'call',
    orgId: 'plant',
    fieldId: 'tech',
    names: { tech: 'Technician', expert: 'Expert' },
  };
  return {
    phase,
    call,
    members,
    me: members[0],
    others: members.slice(1),
    answeredAt: 0,
  } as unknown as CurrentCall;
}

async function renderCall(
  phase: CurrentCall['phase'],
  self: Partial<MediaState['self']> = {},
  peers: Partial<PeerFeed>[] = [],
) {
  const events = createNanoEvents<MediaEvents>();
  const idleState = createIdleMediaState('tech');
  const state = { ...idleState, self: { ...idleState.self, ...self }, peers };
  const createCommand = () => jest.fn().mockResolvedValue(undefined);
  const session = {
    getState: () => state,
    on: events.on.bind(events),
    join: createCommand(),
    setMicrophone: createCommand(),
    setCamera: createCommand(),
    setRoster: createCommand(),
    setTiles: createCommand(),
    setLowBandwidth: createCommand(),
    setTorch: createCommand(),
    stopRecording: jest.fn().mockResolvedValue({ uri: 'file:///recording.mp4' }),
    close: createCommand(),
  };
  jest.mocked(openCallSession).mockImplementation(
    async () =>
      ({
        callId: 'call',
        session,
        Surface: (props: object) => <View testID="surface" {...props} />,
        initialDevices: { camera: true, microphone: true },
        close: session.close,
      }) as never,
  );
  jest.mocked(useCurrentCall).mockReturnValue(null);
  renderSignedIn(
    <CallProvider>
      <MediaProbe />
    </CallProvider>,
  );
  async function setPhase(newPhase: CurrentCall['phase'] | null) {
    jest.mocked(useCurrentCall).mockReturnValue(newPhase && buildCurrentCall(newPhase));
    await act(async () =>
      screen.rerender(
        <CallProvider>
          <MediaProbe />
        </CallProvider>,
      ),
    );
  }
  await setPhase(phase);
  return { session, events, setPhase };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockGrants = [];
});

test('an incoming call opens no device', async () => {
  const { session } = await renderCall('incoming');
  expect(session.setRoster).toHaveBeenCalledWith(['tech', 'expert']);
  expect(session.join).not.toHaveBeenCalled();
});

test('the technician joins with the rear camera on accepting', async () => {
  const { session, setPhase } = await renderCall('incoming');
  await setPhase('active');
  expect(session.join.mock.calls).toEqual([[{ facing: 'environment', camera: true, microphone: true }]]);
});

test('on Accept the camera opens only after the first frame', async () => {
  const { session, events } = await renderCall('incoming', {}, [
    { userId: 'expert', joined: true, video: 'screen', frameSize: null },
  ]);
  await act(async () => void runBeforeAcceptCallbacks());
  expect(session.join).toHaveBeenCalledWith(expect.objectContaining({ camera: false, microphone: false }));
  expect(session.setCamera).not.toHaveBeenCalled();

  await act(async () =>
    events.emit('state', {
      peers: [{ userId: 'expert', frameSize: { width: 320, height: 180 } }],
    } as MediaState),
  );
  await waitFor(() => expect(session.setCamera).toHaveBeenCalledWith(true));
});

test('a running recording is saved before signing out', async () => {
  await renderCall('active', { recording: true });
  await act(renderHook(useSignOut).result.current);
  expect(mockAddCapture.mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(signOut).mock.invocationCallOrder[0]!,
  );
});

test('the foreground service covers only the devices that opened', async () => {
  await renderCall('active', { cameraCount: 0, microphone: true });
  expect(useForegroundService).toHaveBeenLastCalledWith(
    expect.objectContaining({ enableCamera: false, enableMicrophone: true }),
  );
});

test("the session's keepalive sends a heartbeat while the app is in the background", async () => {
  const { events } = await renderCall('active');
  mockReportLowBandwidth.mockClear();
  AppState.currentState = 'background';
  events.emit('keepalive');
  expect(mockReportLowBandwidth).toHaveBeenCalledTimes(1);
});

test('a running recording is saved before the session closes', async () => {
  const { session, setPhase } = await renderCall('active', { recording: true });
  await setPhase(null);
  expect(mockAddCapture).toHaveBeenCalledWith(
    { uri: 'file:///recording.mp4' },
    expect.objectContaining({ callId: 'call' }),
  );
  expect(mockAddCapture.mock.invocationCallOrder[0]).toBeLessThan(session.close.mock.invocationCallOrder[0]!);
});

test('the session stays open until a recording that is being saved has been queued', async () => {
  const { session, setPhase } = await renderCall('active', { recording: true });
  session.stopRecording.mockReturnValueOnce(new Promise(() => undefined));
  await act(async () => void callMedia?.controls.setRecording(false));
  await setPhase(null);
  expect(session.close).not.toHaveBeenCalled();
});

test('a crashed web view is replaced and rejoins', async () => {
  const { session } = await renderCall('active');
  fireEvent(screen.getByTestId('surface', { includeHiddenElements: true }), 'crash');
  await waitFor(() => expect(session.join).toHaveBeenCalledTimes(2));
});

test.each([
  ['granted', 1],
  ['revoked', 0],
])('with a %s grant, a remote flashlight command runs %i times', async (state, expectedCount) => {
  mockGrants = [
    { id: 'grant', callId: 'call', controllerId: 'expert', targetId: 'tech', scope: 'flashlight', state },
  ];
  const { session, events } = await renderCall('active');
  events.emit('message', {
    topic: 'remote-control',
    fromId: 'expert',
    payload: { scope: 'flashlight', on: true },
  });
  expect(session.setTorch).toHaveBeenCalledTimes(expectedCount);
});

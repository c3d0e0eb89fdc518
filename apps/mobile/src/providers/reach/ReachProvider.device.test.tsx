import {
  buildCallView,
  buildJoinPath,
  buildThreadPath,
  CALLS_PATH,
  createCall,
  EMPTY_SUBJECT,
  routeCalls,
  type CallView,
} from '@nearhand/shared/reach';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Vibration, type AppStateStatus } from 'react-native';
import { TEST_MEMBER } from '../../__tests__/render-signed-in';
import { setAppDependencies, type AppDependencies } from '../../config/dependencies';
import { useCallActions, type CallActions } from '../../hooks/reach/useCallActions';
import { MemberContext } from '../../hooks/useMember';
import { linking } from '../../navigation/linking';
import { navigationRef } from '../../navigation/navigation-ref';
import { writeReplies } from '../../services/reach/calls.api';
import { writePresence } from '../../services/reach/presence.api';
import { createPushChannel } from '../../services/reach/push-channel';
import { liveEntryChanged } from '../../store/live.slice';
import { sessionChanged } from '../../store/session.slice';
import { createStore, type AppStore } from '../../store/store';
import { BaseProviders } from '../BaseProviders';
import { ReachProvider } from './ReachProvider';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), release: jest.fn() };
jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer }));
jest.mock('expo-linking', () => ({ getLinkingURL: () => null }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ granted: false }),
  addPushTokenListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('../../store/live', () => ({ watchSource: () => () => () => undefined }));
jest.mock('../../services/reach/calls.api', () => ({ writeReplies: jest.fn(async () => undefined) }));
jest.mock('../../services/reach/presence.api', () => ({
  createOwnOfflinePresenceSource: () => null,
  writePresence: jest.fn(async () => undefined),
}));

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;
const HomeTabs = () => (
  <Tabs.Navigator tabBar={EmptyScreen} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Assets" component={EmptyScreen} />
    <Tabs.Screen name="Calls" component={EmptyScreen} />
  </Tabs.Navigator>
);

let callActions: CallActions;
function CallActionsProbe() {
  callActions = useCallActions();
  return null;
}

async function renderProvider() {
  const store = createStore();
  store.dispatch(sessionChanged({ status: 'member', member: TEST_MEMBER }));
  render(
    <BaseProviders store={store}>
      <MemberContext value={TEST_MEMBER}>
        <NavigationContainer ref={navigationRef} linking={linking}>
          <ReachProvider>
            <CallActionsProbe />
            <Stack.Navigator>
              <Stack.Screen name="Home" component={HomeTabs} />
              <Stack.Screen name="Thread" component={EmptyScreen} />
              <Stack.Screen name="JoinRequest" component={EmptyScreen} />
            </Stack.Navigator>
          </ReachProvider>
        </NavigationContainer>
      </MemberContext>
    </BaseProviders>,
  );
  await waitFor(() => expect(Notifications.addNotificationResponseReceivedListener).toHaveBeenCalled());
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAppDependencies({ push: createPushChannel({}) } as AppDependencies);
});

describe.each([
  [buildThreadPath('t1'), { name: 'Thread', params: { threadId: 't1' } }],
  [buildJoinPath('r1'), { name: 'JoinRequest', params: { requestId: 'r1' } }],
  [CALLS_PATH, { name: 'Calls' }],
])('tapping a notification with the path %s', (path, expectedRoute) => {
  const response = { notification: { request: { content: { data: { path } } } } } as never;

  test('opens its screen from a cold start', async () => {
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
    await renderProvider();
    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('opens its screen in the running app', async () => {
    await renderProvider();
    act(() => jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall![0](response));
    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

describe('an incoming call', () => {
  const caller = { id: 'expert', name: 'Test Expert', orgId: 'plant', deviceId: 'desktop' };
  const call = createCall(
    'call1',
    caller,
    { callees: [TEST_MEMBER], subject: { ...EMPTY_SUBJECT, assetTag: 'PMP-014' } },
    0,
  );
  let store: AppStore;

  async function setLiveCalls(views: CallView[]) {
    const data = { ...routeCalls(views, TEST_MEMBER.id, 'phone'), views };
    await act(async () =>
      store.dispatch(
        liveEntryChanged({ key: `liveCalls ${TEST_MEMBER.id}`, entry: { status: 'ready', data } }),
      ),
    );
  }

  beforeEach(async () => {
    jest.spyOn(Vibration, 'vibrate').mockReturnValue();
    store = await renderProvider();
    await setLiveCalls([buildCallView(call, [], 0)]);
  });

  test('shows the caller and the asset', () => {
    expect(screen.getByTestId('incoming-call')).toHaveTextContent(/Test Expert.*PMP-014/);
  });

  test('plays the ringtone', () => expect(mockPlayer.play).toHaveBeenCalled());

  test('vibrates', () => expect(Vibration.vibrate).toHaveBeenCalled());

  test('releases the audio player when it ends', async () => {
    mockPlayer.release.mockClear();
    await setLiveCalls([]);
    expect(mockPlayer.release).toHaveBeenCalled();
  });

  test.each([
    ['accept-call', 'joined'],
    ['decline-call', 'declined'],
  ])('writes, on %s, the status %s', async (testID, status) => {
    await act(async () => fireEvent.press(screen.getByTestId(testID)));
    expect(writeReplies).toHaveBeenCalledWith(TEST_MEMBER, [expect.objectContaining({ status })]);
  });

  test('is left when the user hangs up before the server has confirmed the acceptance', async () => {
    let confirmAcceptance = () => {};
    jest.mocked(writeReplies).mockReturnValueOnce(new Promise((resolve) => (confirmAcceptance = resolve)));
    await act(async () => void fireEvent.press(screen.getByTestId('accept-call')));
    await callActions.declineCall();
    await act(async () => confirmAcceptance());
    expect(jest.mocked(writeReplies).mock.lastCall![1]).toMatchObject([
      { status: 'left', to: { me: { hasJoined: true } } },
    ]);
  });
});

test('a heartbeat is sent on return from the background', async () => {
  const setAppState = (state: AppStateStatus) =>
    act(async () => {
      AppState.currentState = state;
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
    });
  await renderProvider();
  await setAppState('background');
  jest.mocked(writePresence).mockClear();
  await setAppState('active');
  expect(writePresence).toHaveBeenCalledWith(TEST_MEMBER, 'online');
});

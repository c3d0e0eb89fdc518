import { mediaDevices } from '@fishjam-cloud/react-native-webrtc';
import { createRpc, type AppApi, type PageApi } from '@nearhand/media/bridge';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { devicePermissions } from '../src/services/offline/permissions';
import { createCallDependencies } from './calls';

const mockPostToPage = jest.fn();
const mockWriteFile = jest.fn();

jest.mock('../assets/embedded/call.html', () => 1, { virtual: true });
jest.mock('../src/services/embedded-page.native', () => ({
  EMBEDDED_BASE_URL: 'https://localhost/',
  readEmbeddedPage: async () => '<html></html>',
}));
jest.mock('../src/services/offline/permissions', () => ({ devicePermissions: { request: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWriteFile,
  })),
}));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostToPage }));
      return createElement('WebView', props);
    },
  };
});
jest.mock('@fishjam-cloud/react-native-webrtc', () => ({
  mediaDevices: { getDisplayMedia: jest.fn() },
  RTCPeerConnection: jest.fn(() => ({
    localDescription: { sdp: 'answer' },
    setRemoteDescription: jest.fn(),
    setLocalDescription: jest.fn(),
    addTrack: jest.fn(),
    close: jest.fn(),
  })),
}));

/** Opens the phone's session, with a stub page on the other side of the web view's bridge. */
async function openSession() {
  const signalling = { publish: jest.fn(), subscribe: jest.fn() };
  const options = { userId: 'tech', endpointId: 'phone', iceServers: [], relayOnly: false, signalling };
  const { session, Surface } = await createCallDependencies().openMediaSession(options);
  const onCrash = jest.fn();
  render(<Surface onCrash={onCrash} />);
  const webView = screen.getByTestId('call-web-view');
  const page = {
    runCommand: jest.fn(),
    deliverSignals: jest.fn(),
    readRecordingChunk: jest.fn(),
    addScreenCandidate: jest.fn(),
    endScreenCapture: jest.fn(),
  };
  const app = createRpc<AppApi, PageApi>(
    {
      post: (data) => fireEvent(webView, 'message', { nativeEvent: { data } }),
      on: (listener) => void mockPostToPage.mockImplementation(listener),
    },
    page,
  );
  return { session, webView, page, app, onCrash };
}

beforeEach(() => jest.clearAllMocks());

test('a command issued before the page is ready runs afterwards', async () => {
  const { session, app, page } = await openSession();
  const command = session.setTorch(true);
  await app.getOptions();
  expect(page.runCommand).not.toHaveBeenCalled();

  await Promise.all([app.notifyReady(), command]);
  expect(page.runCommand).toHaveBeenCalledWith('setTorch', [true]);
});

test('system permissions are requested one at a time', async () => {
  const { app } = await openSession();
  const events: string[] = [];
  jest.mocked(devicePermissions.request).mockImplementation(async (kind) => {
    events.push(`open ${kind}`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`close ${kind}`);
    return true;
  });

  await Promise.all([app.requestPermission('camera'), app.requestPermission('microphone')]);

  expect(events).toEqual(['open camera', 'close camera', 'open microphone', 'close microphone']);
});

test('a recording is copied out of the web view into a file', async () => {
  const { session, app, page } = await openSession();
  await app.notifyReady();
  page.runCommand.mockResolvedValue({ uri: 'blob:recording', mimeType: 'video/mp4', durationSec: 3 });
  page.readRecordingChunk.mockImplementation(async (_uri, chunkIndex) => ['AAAA', 'BBBB'][chunkIndex] ?? '');

  const recording = await session.stopRecording();

  expect(recording?.uri).toMatch(/^file:\/\/\/cache\/.+\.mp4$/);
  expect(mockWriteFile.mock.calls).toEqual(
    ['AAAA', 'BBBB'].map((chunk) => [chunk, { encoding: 'base64', append: true }]),
  );
});

test('closing rejects a still request that the page never answers', async () => {
  const { session } = await openSession();
  const still = session.takeStill('tech');
  await session.close();
  await expect(still).rejects.toThrow('takeStill');
});

test('a terminated web view process is reported as a crash', async () => {
  const { webView, onCrash } = await openSession();
  fireEvent(webView, Platform.OS === 'android' ? 'renderProcessGone' : 'contentProcessDidTerminate');
  expect(onCrash).toHaveBeenCalledTimes(1);
});

test('screen sharing is offered only on Android', async () => {
  const { app } = await openSession();
  expect((await app.getOptions()).canShareScreen).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'android') {
  function mockScreenStream() {
    const track: { onended?: () => void } = {};
    const stream = { getVideoTracks: () => [track], release: jest.fn() };
    jest.mocked(mediaDevices.getDisplayMedia).mockResolvedValue(stream as never);
    return { track, stream };
  }

  test('a denied screen capture gives no answer', async () => {
    jest
      .mocked(mediaDevices.getDisplayMedia)
      .mockRejectedValue({ name: 'Error', message: 'NotAllowedError' });
    expect(await (await openSession()).app.startScreenCapture('offer')).toBeNull();
  });

  test('the page is told when the system stops the screen capture', async () => {
    const { track } = mockScreenStream();
    const { app, page } = await openSession();
    await app.startScreenCapture('offer');
    track.onended?.();
    await waitFor(() => expect(page.endScreenCapture).toHaveBeenCalled());
  });

  test('closing the session releases the screen capture', async () => {
    const { stream } = mockScreenStream();
    const { app, session } = await openSession();
    await app.startScreenCapture('offer');
    await session.close();
    expect(stream.release).toHaveBeenCalledTimes(1);
  });
}

import type { Shape } from '@nearhand/shared/marks';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { loadTrackerScript } from '../../services/marks/embedded-assets';
import { PdfRenderer } from './PdfRenderer';
import { PhotoCompositor } from './PhotoCompositor';

const mockPostMessage = jest.fn<void, [string]>();
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return createElement('WebView', { ...props, testID: 'web-view' });
    },
  };
});
jest.mock('../../services/embedded-page', () => ({
  EMBEDDED_BASE_URL: 'https://localhost/',
  readEmbeddedPage: async () => '<body><script type="module">startWorker()</script></body>',
}));

beforeEach(() => mockPostMessage.mockClear());

const getWebView = () => screen.getByTestId('web-view', { includeHiddenElements: true });
const getLastCommand = () => JSON.parse(mockPostMessage.mock.lastCall![0]) as unknown;
const sendReport = (report: object) =>
  act(async () => fireEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(report) } }));

function createFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

async function renderPdf() {
  const onError = jest.fn();
  render(
    <PdfRenderer
      uri={createFile('manual.pdf', '0123456789')}
      page={3}
      maxSide={2048}
      onOpen={jest.fn()}
      onRender={jest.fn()}
      onError={onError}
    />,
  );
  await screen.findByTestId('web-view', { includeHiddenElements: true });
  await sendReport({ type: 'ready' });
  return { onError };
}

test('a PDF is opened by its length, without sending its bytes', async () => {
  await renderPdf();
  expect(getLastCommand()).toEqual({ type: 'open', source: { byteLength: 10 } });
});

test('a requested byte range is read from the file', async () => {
  await renderPdf();
  await sendReport({ type: 'request-range', begin: 2, end: 5 });
  expect(getLastCommand()).toEqual({ type: 'range', begin: 2, base64: btoa('234') });
});

test('the current page is requested once the PDF is open', async () => {
  await renderPdf();
  await sendReport({ type: 'opened', pageCount: 9 });
  expect(getLastCommand()).toEqual({ type: 'render', page: 3, maxSide: 2048 });
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'the web view event %s is reported as an error',
  async (eventName) => {
    const { onError } = await renderPdf();
    fireEvent(getWebView(), eventName);
    expect(onError).toHaveBeenCalledWith('unreadable');
  },
);

test('the photo compositor receives the photo as a data URL', async () => {
  const shapes: Shape[] = [{ kind: 'arrow', color: 'red', points: [0, 0, 1, 1], text: null }];
  render(
    <PhotoCompositor
      uri={createFile('photo.jpg', 'pixels')}
      shapes={shapes}
      onComplete={jest.fn()}
      onError={jest.fn()}
    />,
  );
  await screen.findByTestId('web-view', { includeHiddenElements: true });
  await sendReport({ type: 'ready' });
  expect(getLastCommand()).toEqual({ photoUri: `data:image/jpeg;base64,${btoa('pixels')}`, shapes });
});

test("the tracker's script is extracted from its page", async () => {
  expect(await loadTrackerScript()).toBe('startWorker()');
});

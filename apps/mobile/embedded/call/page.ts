import { serveSession } from '@nearhand/media/bridge-page';
import type { TextChannel } from '@nearhand/shared/calls';

declare const ReactNativeWebView: { postMessage(text: string): void };

const channel: TextChannel = {
  post: (text) => ReactNativeWebView.postMessage(text),
  // Android dispatches the event on `document` and iOS on `window`. A capturing listener receives both.
  on: (listener) =>
    window.addEventListener('message', ({ data }) => listener(String(data)), { capture: true }),
};

void serveSession(channel, document.body);

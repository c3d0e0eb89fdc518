// The page side of `EmbeddedPage`: JSON messages to and from the app, in a phone's web view or a browser's iframe.

const { ReactNativeWebView } = window as { ReactNativeWebView?: { postMessage(data: string): void } };

export function postToApp(message: unknown): void {
  const data = JSON.stringify(message);
  if (ReactNativeWebView) ReactNativeWebView.postMessage(data);
  else window.parent.postMessage(data, window.location.origin);
}

export function subscribeToApp(listener: (message: never) => void): void {
  const handleMessage = ({ data, source }: MessageEvent<string>): void => {
    if (ReactNativeWebView || source === window.parent) listener(JSON.parse(data) as never);
  };
  // Android dispatches a non-bubbling event on `document` and iOS on `window`. The capture phase receives both.
  window.addEventListener('message', handleMessage, { capture: true });
}

import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import viewerPage from '../../../assets/embedded/model-viewer.html';
import { readModelChunks } from '../../services/assets/model-chunks.native';
import { EMBEDDED_BASE_URL, readEmbeddedPage } from '../../services/embedded-page.native';
import type { ModelFrameProps, ViewerCommand, ViewerEvent } from './model-frame.types';

/** The model crosses the bridge in chunks, because the page can read neither `file:` URIs nor other origins. */
export function ModelFrame({ url, label, onLoad, onError }: ModelFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [html, setHtml] = useState<string>();
  const handlePageError = useEffectEvent(() => onError('render'));
  useEffect(() => {
    readEmbeddedPage(viewerPage).then(setHtml, () => handlePageError());
  }, []);

  function sendCommand(command: ViewerCommand): void {
    webView.current?.postMessage(JSON.stringify(command));
  }

  async function sendModel(): Promise<void> {
    await readModelChunks(url, (base64) => sendCommand({ type: 'append', base64 }));
    sendCommand({ type: 'load' });
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const event = nativeEvent.data as ViewerEvent;
    if (event === 'ready') sendModel().catch(() => onError('download'));
    else if (event === 'loaded') onLoad();
    else onError('render');
  }

  if (!html) return null;
  return (
    <WebView
      ref={webView}
      testID="model-frame"
      aria-label={label}
      source={{ html, baseUrl: EMBEDDED_BASE_URL }}
      style={styles.frame}
      scrollEnabled={false}
      nestedScrollEnabled
      onMessage={handleMessage}
      onContentProcessDidTerminate={() => onError('render')}
      onRenderProcessGone={() => onError('render')}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });

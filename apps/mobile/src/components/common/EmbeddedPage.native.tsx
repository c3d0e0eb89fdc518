import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { EMBEDDED_BASE_URL, readEmbeddedPage } from '../../services/embedded-page';
import { INVISIBLE_PAGE_STYLE, type EmbeddedPageProps } from './EmbeddedPage.types';

/** Hosts a page of `embedded/` in a web view. The page communicates through `embedded/app-bridge.ts`. */
export function EmbeddedPage<Command, Report>({
  page,
  title,
  ref,
  onMessage,
  onError,
  style,
}: EmbeddedPageProps<number, Command, Report>): ReactNode {
  const webView = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string; baseUrl: string }>();
  const handleLoadError = useEffectEvent(onError);

  useEffect(() => {
    readEmbeddedPage(page).then(
      (html) => setSource({ html, baseUrl: EMBEDDED_BASE_URL }),
      () => handleLoadError(),
    );
  }, [page]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (command) => webView.current?.postMessage(JSON.stringify(command)) }),
    [],
  );

  return (
    <View aria-hidden={!style} style={style ?? INVISIBLE_PAGE_STYLE}>
      {source && (
        <WebView
          ref={webView}
          accessibilityLabel={title}
          source={source}
          scrollEnabled={false}
          onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data) as Report)}
          onError={onError}
          onRenderProcessGone={onError}
          onContentProcessDidTerminate={onError}
        />
      )}
    </View>
  );
}

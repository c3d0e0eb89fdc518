import type { TextChannel } from '@nearhand/shared/calls';
import { createRef, type ComponentType, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { MediaSurfaceProps } from '../../services/calls/dependencies';
import { EMBEDDED_BASE_URL } from '../../services/embedded-page.native';
import { useTheme } from '../../theme';

interface WebViewSurface {
  channel: TextChannel;
  Surface: ComponentType<MediaSurfaceProps>;
}

/** A web view that runs the page `html` with camera and microphone access, and the channel to that page. */
export function createWebViewSurface(html: string): WebViewSurface {
  const webView = createRef<WebView>();
  const source = { html, baseUrl: EMBEDDED_BASE_URL };
  let messageListener: ((text: string) => void) | undefined;

  function Surface({ onCrash }: MediaSurfaceProps): ReactNode {
    const { colors } = useTheme();
    return (
      <WebView
        ref={webView}
        testID="call-web-view"
        source={source}
        style={{ backgroundColor: colors.stage.background }}
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        // Skips WebKit's per-page prompt. The system permission is still requested and enforced.
        mediaCapturePermissionGrantType="grant"
        scrollEnabled={false}
        onMessage={({ nativeEvent }) => messageListener?.(nativeEvent.data)}
        onRenderProcessGone={onCrash}
        onContentProcessDidTerminate={onCrash}
      />
    );
  }

  return {
    Surface,
    channel: {
      post: (text) => webView.current?.postMessage(text),
      on: (listener) => void (messageListener = listener),
    },
  };
}

import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { INVISIBLE_PAGE_STYLE, type EmbeddedPageProps } from './EmbeddedPage.types';

const IFRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/** Hosts a page of `embedded/` in an iframe. The page communicates through `embedded/app-bridge.ts`. */
export function EmbeddedPage<Command, Report>({
  page,
  title,
  ref,
  onMessage,
  onError,
  style,
}: EmbeddedPageProps<string, Command, Report>): ReactNode {
  const iframe = useRef<HTMLIFrameElement>(null);
  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === iframe.current?.contentWindow) onMessage(JSON.parse(data) as Report);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (command) =>
        iframe.current?.contentWindow?.postMessage(JSON.stringify(command), window.location.origin),
    }),
    [],
  );

  // An iframe has no error event. A failed load shows the browser's error page, which is cross-origin.
  function handleLoad(): void {
    if (!iframe.current?.contentDocument) onError();
  }

  return (
    <View aria-hidden={!style} style={style ?? INVISIBLE_PAGE_STYLE}>
      <iframe
        ref={iframe}
        src={page}
        title={title}
        tabIndex={style ? 0 : -1}
        style={IFRAME_STYLE}
        onLoad={handleLoad}
      />
    </View>
  );
}

import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { ModelFrameProps, ViewerEvent } from './model-frame.types';

/** An iframe is transparent only when its colour scheme equals that of its document. */
const FRAME_STYLE = { width: '100%', height: '100%', border: 0, colorScheme: 'light' };

export function ModelFrame({ url, label, onLoad, onError }: ModelFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  async function sendModel(): Promise<void> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The model request returned status ${response.status}.`);
    const model = await response.blob();
    frame.current?.contentWindow?.postMessage(model, location.origin);
  }

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<ViewerEvent>) => {
    if (source !== frame.current?.contentWindow) return;
    if (data === 'ready') sendModel().catch(() => onError('download'));
    else if (data === 'loaded') onLoad();
    else if (data === 'failed') onError('render');
  });

  useEffect(() => {
    const listener = (event: MessageEvent<ViewerEvent>): void => handleMessage(event);
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, []);

  return <iframe ref={frame} title={label} src="/embedded/model-viewer.html" style={FRAME_STYLE} />;
}

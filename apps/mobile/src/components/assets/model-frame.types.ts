/** Sent by the viewer page. `ready` means that it accepts commands. */
export type ViewerEvent = 'ready' | 'loaded' | 'failed';

/** Sent as JSON to the page in a native web view, whose bridge carries only strings. */
export type ViewerCommand = { type: 'append'; base64: string } | { type: 'load' };

export interface ModelFrameProps {
  /** A signed URL, or the URI of a local copy. */
  url: string;
  label: string;
  onLoad: () => void;
  /** `download`: the file could not be read. `render`: the viewer rejected it. */
  onError: (cause: 'download' | 'render') => void;
}

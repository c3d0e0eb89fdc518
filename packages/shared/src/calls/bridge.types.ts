/** An ordered, bidirectional text channel, such as a web view's `postMessage`. */
export interface TextChannel {
  post(text: string): void;
  on(listener: (text: string) => void): void;
}

export interface ScreenRelayListener {
  onCandidate(candidate: string): void;
  onEnded(): void;
}

/** Captures the screen natively and sends it to a web view over an on-device peer connection. */
export interface ScreenRelay {
  /** Resolves to the answer SDP, or to null if the user denies screen capture. */
  start(offerSdp: string, listener: ScreenRelayListener): Promise<string | null>;
  stop(): void;
}

import type { PushAddress } from '@nearhand/shared/reach';

/** `unsupported`: the platform has no push API. `not-configured`: `vapidPublicKey` is missing. */
export type PushStatus = 'granted' | 'undetermined' | 'denied' | 'unsupported' | 'not-configured';

/** The client side of the platform's push service. */
export interface PushChannel {
  getStatus(): Promise<PushStatus>;
  /** Shows the system prompt. Browsers require a user gesture. */
  requestPermission(): Promise<void>;
  /** Requires the status `granted`. */
  getAddress(): Promise<PushAddress>;
  addAddressListener(listener: (address: PushAddress) => void): () => void;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  addTapListener(listener: (path: string) => void): () => void;
  /** Invalidates the address and dismisses displayed notifications. */
  unregister(): Promise<void>;
}

export interface PushSettings {
  /** The server's public Web Push key. Unused on Android and iOS. */
  vapidPublicKey?: string;
}

import type { PushAddress } from '@nearhand/shared/reach';

/** `unavailable`: this device has no push channel. `not-set-up`: the operator has not supplied its key. */
export type PushStatus = 'on' | 'off' | 'blocked' | 'unavailable' | 'not-set-up';

/** This device's end of its platform's push channel. */
export interface PushChannel {
  status(): Promise<PushStatus>;
  /** Shows the system's question. Browsers allow that only in answer to a tap. */
  ask(): Promise<void>;
  /** Only while the status is `on`. */
  address(): Promise<PushAddress>;
  onAddressChanged(listener: (address: PushAddress) => void): () => void;
  /** Reports the path of each tapped notification, including the one that started the app. */
  onOpened(listener: (path: string) => void): () => void;
  /** Gives up the address and clears the notifications on show, for the next person on this device. */
  forget(): Promise<void>;
}

export interface PushSettings {
  /** The public half of the server's Web Push key. Phones need none. */
  vapidPublicKey?: string;
}

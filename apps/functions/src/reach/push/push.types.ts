import type { PushAddress, PushNotification } from '@nearhand/shared/reach';

/** `unregistered`: the address is permanently invalid. `rejected`: any other non-retryable failure. */
export type PushResult = 'sent' | 'unregistered' | 'rejected';

/** Rejects only on a transient, retryable failure. */
export type PushSender<Address extends PushAddress = PushAddress> = (
  address: Address,
  notification: PushNotification,
  ttlSeconds: number,
) => Promise<PushResult>;

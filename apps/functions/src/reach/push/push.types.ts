import type { Notice, PushAddress } from '@nearhand/shared/reach';

/** `gone`: the address will never work again. `refused`: sending the same again would not help. */
export type PushOutcome = 'sent' | 'gone' | 'refused';

/** Rejects only where trying again later may succeed. */
export type PushSender<Address extends PushAddress = PushAddress> = (
  address: Address,
  notice: Notice,
  lifetimeSec: number,
) => Promise<PushOutcome>;

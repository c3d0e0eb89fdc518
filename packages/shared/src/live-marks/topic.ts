import type { ZodType } from 'zod';
import { subscribeToTopic } from '../calls';
import type { Unsubscribe } from '../marks';
import type { CallContext } from './call-context';

/** A typed topic on the call's data channel. */
export interface Topic<Message> {
  publish(message: Message): void;
  /** Messages that fail validation are dropped. */
  subscribe(listener: (message: Message, senderId: string) => void): Unsubscribe;
}

export function createTopic<Message>(
  context: CallContext,
  name: string,
  schema: ZodType<Message>,
): Topic<Message> {
  return {
    publish: (message) => void context.session.send(name, message).catch(context.onError),
    subscribe: (listener) =>
      subscribeToTopic(context.session, name, (payload, senderId) => {
        const parsed = schema.safeParse(payload);
        if (parsed.success) listener(parsed.data, senderId);
      }),
  };
}

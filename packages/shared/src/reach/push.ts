import { z } from 'zod';

/** The server posts to whatever address a browser names, so only the browser makers' own services count. */
const PUSH_SERVICE_HOST =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|[\w.-]+\.(push\.services\.mozilla|notify\.windows|push\.apple)\.com)$/;

const webPushEndpoint = z
  .url({ protocol: /^https$/, hostname: PUSH_SERVICE_HOST })
  .max(2048)
  .regex(/^https:\/\/[\w.-]+\//);

/** Where one device can be reached, on its platform's own channel. */
export const pushAddressSchema = z.discriminatedUnion('platform', [
  z.strictObject({ platform: z.literal('android'), token: z.string().regex(/^[\w:-]{20,4096}$/) }),
  z.strictObject({ platform: z.literal('ios'), token: z.string().regex(/^[0-9a-f]{64,400}$/) }),
  z.strictObject({
    platform: z.literal('web'),
    token: webPushEndpoint,
    keys: z.strictObject({ p256dh: z.string().regex(/^[\w-]{87}$/), auth: z.string().regex(/^[\w-]{22}$/) }),
  }),
]);
export type PushAddress = z.infer<typeof pushAddressSchema>;

export type NoticeKind = 'message' | 'incoming-call' | 'missed-call' | 'call-request';

export interface Notice {
  kind: NoticeKind;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path inside the app. */
  path: string;
  /** A later notice with the same tag replaces the earlier one, as "missed" does "is calling". */
  tag: string;
}

/** Android's notification channels. The app creates them and the server names them. */
export const NOTICE_CHANNELS = ['calls', 'updates'] as const;
export const RINGTONE_FILE = 'ringtone.wav';

export function channelOf({ kind }: Notice): (typeof NOTICE_CHANNELS)[number] {
  return kind === 'incoming-call' ? 'calls' : 'updates';
}

export const CALLS_PATH = 'calls';

export function threadPath(threadId: string): string {
  return `messages/${threadId}`;
}

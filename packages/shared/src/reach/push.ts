import { z } from 'zod';

/** The server POSTs to a client-supplied endpoint, so hosts are restricted to the browser vendors' push services. */
const PUSH_SERVICE_HOST =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|[\w.-]+\.(push\.services\.mozilla|notify\.windows|push\.apple)\.com)$/;

const webPushEndpointSchema = z
  .url({ protocol: /^https$/, hostname: PUSH_SERVICE_HOST })
  .max(2048)
  .regex(/^https:\/\/[\w.-]+\//);

/** A device's FCM token, APNs token or Web Push subscription. */
export const pushAddressSchema = z.discriminatedUnion('platform', [
  z.strictObject({ platform: z.literal('android'), token: z.string().regex(/^[\w:-]{20,4096}$/) }),
  z.strictObject({ platform: z.literal('ios'), token: z.string().regex(/^[0-9a-f]{64,400}$/) }),
  z.strictObject({
    platform: z.literal('web'),
    token: webPushEndpointSchema,
    keys: z.strictObject({ p256dh: z.string().regex(/^[\w-]{87}$/), auth: z.string().regex(/^[\w-]{22}$/) }),
  }),
]);
export type PushAddress = z.infer<typeof pushAddressSchema>;

export type PushNotificationKind = 'message' | 'incoming-call' | 'missed-call' | 'call-request';

export interface PushNotification {
  kind: PushNotificationKind;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path inside the app. */
  path: string;
  /** Collapse key: a notification replaces an earlier one with the same tag. */
  tag: string;
}

/** IDs of the notification channels that the app creates and FCM messages refer to. */
export const ANDROID_CHANNELS = { calls: 'calls', updates: 'updates' } as const;
export const RINGTONE_FILE = 'ringtone.wav';

export function getAndroidChannel({ kind }: PushNotification): string {
  return kind === 'incoming-call' ? ANDROID_CHANNELS.calls : ANDROID_CHANNELS.updates;
}

export const CALLS_PATH = 'calls';

export function buildThreadPath(threadId: string): string {
  return `messages/${threadId}`;
}

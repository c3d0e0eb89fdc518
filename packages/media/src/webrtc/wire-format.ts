import type { DeviceStatus } from '@nearhand/shared/calls';
import { z } from 'zod';

const statusSchema: z.ZodType<DeviceStatus> = z.object({
  joined: z.boolean(),
  microphone: z.boolean(),
  video: z.enum(['camera', 'screen', 'off']),
  facing: z.enum(['user', 'environment']),
  cameraCount: z.int().nonnegative(),
  torch: z.boolean().nullable(),
  zoom: z.object({ min: z.number(), max: z.number(), value: z.number() }).nullable(),
  lowBandwidth: z.enum(['off', 'manual', 'auto']),
  stillsOnly: z.boolean(),
  recording: z.boolean(),
});

const imageSideSchema = z.int().positive().max(4096);

const wireMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('status'),
    status: statusSchema,
    /** The link from the sender to the receiver is under 100 kbps. */
    isBandwidthCritical: z.boolean(),
    /** The sender shows the receiver's video only as a thumbnail. */
    showsThumbnail: z.boolean(),
  }),
  z.object({ kind: z.literal('app'), topic: z.string().max(64), payload: z.unknown().optional() }),
  z.object({ kind: z.literal('ping'), timeMs: z.number() }),
  z.object({ kind: z.literal('pong'), timeMs: z.number() }),
  z.object({ kind: z.literal('still-request') }),
  z.object({ kind: z.literal('still-unavailable') }),
  z.object({
    kind: z.literal('image'),
    purpose: z.enum(['preview', 'full', 'periodic']),
    type: z.enum(['image/jpeg', 'image/webp']),
    width: imageSideSchema,
    height: imageSideSchema,
  }),
]);

/** A data channel message between two peers. */
export type WireMessage = z.infer<typeof wireMessageSchema>;

/** Returns null for malformed or unknown messages, so that another app version cannot break the call. */
export function parseWireMessage(text: string): WireMessage | null {
  try {
    return wireMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export type Bytes = Uint8Array<ArrayBuffer>;

export function concatBytes(chunks: Uint8Array[]): Bytes {
  const result = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/** Layout: `message` as JSON, a zero byte (which JSON never contains), then `body`. */
export function encodeBulkMessage(message: WireMessage, body: Bytes = new Uint8Array()): Bytes {
  return concatBytes([new TextEncoder().encode(`${JSON.stringify(message)}\0`), body]);
}

export function decodeBulkMessage(bytes: Bytes): { message: WireMessage; body: Bytes } | null {
  const separatorIndex = bytes.indexOf(0);
  if (separatorIndex < 0) return null;
  const message = parseWireMessage(new TextDecoder().decode(bytes.subarray(0, separatorIndex)));
  return message && { message, body: bytes.subarray(separatorIndex + 1) };
}

import {
  UnreadableFileError,
  type CallOrigin,
  type KnowledgeItem,
  type MarkedFrame,
} from '@nearhand/shared/knowledge';
import {
  annotationSchema,
  buildShapesSvg,
  frameCaptureSchema,
  MAX_CALL_ANNOTATIONS,
} from '@nearhand/shared/marks';
import { logger } from 'firebase-functions';
import { buildItemKey } from '../item-files';
import type { AnalysisDependencies } from './analysis.types';
import { assertDownloadable } from './local-copy';

/** Returns null when the frame or its annotations were deleted, or when its image cannot be decoded. */
async function renderMarkedFrame(
  { db, files }: AnalysisDependencies,
  item: KnowledgeItem,
  callId: string,
  { frameCaptureId, startSec }: CallOrigin['frames'][number],
  fileName: string,
): Promise<MarkedFrame | null> {
  const frame = frameCaptureSchema.safeParse(
    (await db.doc(`frameCaptures/${frameCaptureId}`).get()).data(),
  ).data;
  const { docs } = await db
    .collection('annotations')
    .where('callId', '==', callId)
    .where('frameCaptureId', '==', frameCaptureId)
    .limit(MAX_CALL_ANNOTATIONS)
    .get();
  const annotations = docs.flatMap((snapshot) => annotationSchema.safeParse(snapshot.data()).data ?? []);
  if (frame?.callId !== callId || annotations.length === 0) return null;

  const { overlaySvg } = await import('@nearhand/recognition/documents');
  const image = await overlaySvg(
    Buffer.from(frame.jpegBase64, 'base64'),
    buildShapesSvg(annotations, frame),
  ).catch((error: unknown) => logger.warn(`Failed to render frameCaptureId=${frameCaptureId}`, error));
  if (!image) return null;
  const storageKey = buildItemKey(item, fileName);
  await files.write(storageKey, image);
  return { storageKey, startSec, caption: annotations.flatMap(({ text }) => text ?? []).join(' · ') };
}

/** Renders the call's annotated frames, and copies its recording (or else its first frame) to `item.storageKey`. */
export async function importCallMedia(
  dependencies: AnalysisDependencies,
  item: KnowledgeItem,
  origin: CallOrigin,
): Promise<MarkedFrame[]> {
  const frames: MarkedFrame[] = [];
  for (const [index, frameReference] of origin.frames.entries()) {
    const frame = await renderMarkedFrame(
      dependencies,
      item,
      origin.callId,
      frameReference,
      `frame-${index}.jpg`,
    );
    if (frame) frames.push(frame);
  }
  const sourceKey = origin.recordingKey ?? frames[0]?.storageKey;
  if (!sourceKey) throw new UnreadableFileError('missing');
  const { files } = dependencies;
  await assertDownloadable(files, sourceKey);
  await files.write(item.storageKey, await files.read(sourceKey));
  return frames;
}

import { hash } from 'node:crypto';
import { extname } from 'node:path/posix';
import type { Asset } from '@nearhand/shared/assets';
import { AppError, createPermissionDeniedError, type User } from '@nearhand/shared/core';
import { createFormatters } from '@nearhand/shared/i18n';
import { createTranslator } from '@nearhand/shared/translator';
import { KNOWLEDGE_LIMITS, saveCallAsKnowledge, type CallOrigin } from '@nearhand/shared/knowledge';
import { MAX_CALL_ANNOTATIONS, type Annotation } from '@nearhand/shared/marks';
import type { Capture } from '@nearhand/shared/offline';
import type { Call } from '@nearhand/shared/reach';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getAssetRef } from '../assets/asset-documents';
import { defineHandler } from '../core/handler';
import { requireOrgRecord } from '../core/records';
import { toAssetLink } from './asset-links';
import { buildItemKey } from './item-files';
import { createItemOnce } from './item-lifecycle';

const MAX_RECORDING_COUNT = 20;

function buildCallQuery(db: Firestore, collection: string, call: Call): Query {
  return db.collection(collection).where('orgId', '==', call.orgId).where('callId', '==', call.id);
}

async function fetchRecordings(db: Firestore, call: Call): Promise<Capture[]> {
  const { docs } = await buildCallQuery(db, 'captures', call)
    .where('type', '==', 'video')
    .limit(MAX_RECORDING_COUNT)
    .get();
  return docs.map((snapshot) => snapshot.data() as Capture).sort((a, b) => a.takenAt - b.takenAt);
}

/** The first annotation of each annotated frame, in chronological order. */
async function fetchFrameAnnotations(db: Firestore, call: Call): Promise<Annotation[]> {
  const { docs } = await buildCallQuery(db, 'annotations', call).limit(MAX_CALL_ANNOTATIONS).get();
  const annotations = docs
    .map((snapshot) => snapshot.data() as Annotation)
    .sort((a, b) => a.createdAt - b.createdAt);
  return annotations.filter(
    (annotation) =>
      annotation === annotations.find(({ frameCaptureId }) => frameCaptureId === annotation.frameCaptureId),
  );
}

/** The position of `timestamp` within `recording`, whose `takenAt` is its end. Null if it is outside. */
function computeOffsetSec(recording: Capture, timestamp: number): number | null {
  const durationSec = recording.durationSec ?? 0;
  const offsetSec = durationSec - (recording.takenAt - timestamp) / 1000;
  return offsetSec >= 0 && offsetSec <= durationSec ? Math.round(offsetSec * 10) / 10 : null;
}

/** One origin per recording. Frames annotated outside every recording are assigned to the first origin. */
function buildOrigins(
  callId: string,
  recordings: readonly Capture[],
  annotations: readonly Annotation[],
): CallOrigin[] {
  const recordingKeys = recordings.length > 0 ? recordings.map(({ storageKey }) => storageKey) : [null];
  const origins = recordingKeys.map((recordingKey): CallOrigin => ({ callId, recordingKey, frames: [] }));
  for (const { frameCaptureId, createdAt } of annotations) {
    const offsets = recordings.map((recording) => computeOffsetSec(recording, createdAt));
    const index = Math.max(
      0,
      offsets.findIndex((offsetSec) => offsetSec !== null),
    );
    origins[index]?.frames.push({ frameCaptureId, startSec: offsets[index] ?? null });
  }
  return origins.map((origin) => ({
    ...origin,
    frames: origin.frames.slice(0, KNOWLEDGE_LIMITS.frameCount),
  }));
}

function buildCallTitle(
  call: Call,
  asset: Asset | undefined,
  { language }: User,
  utcOffsetMinutes: number,
): string {
  const t = createTranslator(language);
  // `formatDate` uses the server's time zone, so the time is shifted by its difference from the caller's.
  const shiftMinutes = utcOffsetMinutes + new Date(call.startedAt).getTimezoneOffset();
  const date = createFormatters(language, Date.now).formatDate(call.startedAt + shiftMinutes * 60_000);
  return asset
    ? t('knowledge.call.titleWithAsset', { tag: asset.tag, date })
    : t('knowledge.call.title', { date });
}

export const saveCallHandler = defineHandler(saveCallAsKnowledge, async (input, context) => {
  const { callId, utcOffsetMinutes = 0 } = input;
  const { db, member } = context;
  const call = requireOrgRecord<Call>(await db.doc(`calls/${callId}`).get(), member.orgId);
  if (!call.joinedIds.includes(member.id)) throw createPermissionDeniedError();

  const [recordings, annotations] = await Promise.all([
    fetchRecordings(db, call),
    fetchFrameAnnotations(db, call),
  ]);
  if (recordings.length + annotations.length === 0)
    throw new AppError('failed-precondition', 'knowledge.errors.emptyCall');
  if (recordings.some(({ uploadState }) => uploadState !== 'done')) {
    throw new AppError('failed-precondition', 'knowledge.errors.recordingNotUploaded');
  }

  const storedAsset = call.assetId
    ? ((await getAssetRef(db, call.assetId).get()).data() as Asset | undefined)
    : undefined;
  const asset = storedAsset?.orgId === member.orgId ? storedAsset : undefined;
  const assets = asset ? [toAssetLink(asset)] : [];
  const title = buildCallTitle(call, asset, member, utcOffsetMinutes);
  const itemIds: string[] = [];
  for (const [index, origin] of buildOrigins(callId, recordings, annotations).entries()) {
    // A deterministic id makes saving idempotent across participants.
    const id = hash('sha256', `${callId}/${origin.recordingKey}`).slice(0, 32);
    const fileName = `call${origin.recordingKey ? extname(origin.recordingKey) : '.jpg'}`;
    await createItemOnce(context, {
      id,
      title: index === 0 ? title : `${title} (${index + 1})`,
      fileName,
      storageKey: buildItemKey({ id, orgId: member.orgId }, fileName),
      origin,
      assets,
      assetIds: assets.map((linkedAsset) => linkedAsset.id),
    });
    itemIds.push(id);
  }
  return { itemIds };
});

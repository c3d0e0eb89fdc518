import { AppError, type User } from '@nearhand/shared/core';
import {
  buildStorageKey,
  getStoredExtension,
  type Capture,
  type CaptureContext,
  type CaptureType,
  type KeyedMutex,
  type LocalFile,
  type Outbox,
} from '@nearhand/shared/offline';
import { toByteArray } from 'base64-js';
import { isDiskFullError } from '../../storage/offline/device-storage';
import { createStorageFullError, type DurableStorage } from '../../storage/offline/durable-storage';
import { getServerTime } from '../clock';
import { generateId } from '../ids';
import { getPendingCameraResult, openCamera, type RawMedia } from './camera';
import { createTemporaryFile, deleteTemporaryFile, getFileSize } from './local-files';
import type { Position } from './position';
import { deletePreparedFile, prepareCapture, type PreparedCapture } from './prepare-media';

const INTAKE_FORMAT_VERSION = 1;
const MAX_LABEL_LENGTH = 200;
const BASE64_URL_PREFIX = /^data:[^,]*;base64,/;

/** Written before the camera opens, so that its result keeps its context if the app is killed meanwhile. */
interface IntakeRecord {
  version: typeof INTAKE_FORMAT_VERSION;
  id: string;
  context: CaptureContext;
  takenAt: number;
  /** Null while the camera is open. */
  media: RawMedia | null;
}

interface IntakeDependencies extends DurableStorage {
  taker: User;
  outbox: Pick<Outbox, 'addCapture'>;
  runExclusive: KeyedMutex;
  isLocationShared(): boolean;
  readPosition(): Promise<Position | null>;
}

function createIntakeRecord(id: string, context: CaptureContext): IntakeRecord {
  return { version: INTAKE_FORMAT_VERSION, id, context, takenAt: getServerTime(), media: null };
}

/** Image decoders detect the format from the content, but iOS selects a video's demuxer by its extension. */
function getOriginalKey(id: string, { mimeType }: RawMedia): string {
  return `${id}.${mimeType.startsWith('image/') ? 'jpg' : getStoredExtension({ name: '', mimeType })}`;
}

function buildCapture(
  { id, context, takenAt, media }: IntakeRecord,
  taker: User,
  prepared: PreparedCapture,
  position: Position | null,
): Capture {
  const type = prepared.file.mimeType.startsWith('image/') ? 'photo' : 'video';
  const fileName = `${type}.${getStoredExtension(prepared.file)}`;
  return {
    id,
    orgId: taker.orgId,
    takerId: taker.id,
    takerName: taker.name,
    runId: context.runId ?? null,
    stepId: context.stepId ?? null,
    callId: context.callId ?? null,
    assetId: context.assetId ?? null,
    label: context.label ? [...context.label].slice(0, MAX_LABEL_LENGTH).join('') : null,
    type,
    storageKey: buildStorageKey({ orgId: taker.orgId, directory: 'captures', recordId: id, fileName }),
    size: prepared.file.size,
    thumbnail: prepared.thumbnail,
    durationSec: media?.durationSec ?? prepared.durationSec,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    takenAt,
    uploadState: 'queued',
  };
}

/** Moves camera output into the outbox. The original is persisted first, because processing it can crash the app. */
export class CaptureIntake {
  constructor(private readonly dependencies: IntakeDependencies) {}

  /** Opens the system camera. Resolves with null if the user cancels. */
  takeCapture(type: CaptureType, context: CaptureContext): Promise<Capture | null> {
    const { records, runExclusive } = this.dependencies;
    const record = createIntakeRecord(generateId(), context);
    return runExclusive(record.id, async () => {
      await records.write(record.id, record);
      let media: RawMedia | null = null;
      try {
        media = await openCamera(type);
      } finally {
        if (!media) await records.remove(record.id);
      }
      return media && this.importTemporaryFile({ ...record, takenAt: getServerTime() }, media);
    });
  }

  /** Adds media from another source, such as a call. The caller keeps ownership of `media.uri`. */
  addCapture(media: RawMedia, context: CaptureContext, id = generateId()): Promise<Capture> {
    const record = createIntakeRecord(id, context);
    return this.dependencies.runExclusive(id, () => {
      if (!BASE64_URL_PREFIX.test(media.uri)) return this.importMedia(record, media);
      // The native file system cannot copy from a `data:` URL.
      const bytes = toByteArray(media.uri.replace(BASE64_URL_PREFIX, ''));
      return this.importTemporaryFile(record, {
        ...media,
        uri: createTemporaryFile(bytes, id, media.mimeType).uri,
      });
    });
  }

  /** Completes the captures that were interrupted by a crash. Waits for records that another tab has locked. */
  async recoverInterrupted(): Promise<void> {
    const { records, runExclusive } = this.dependencies;
    let pendingMedia = await getPendingCameraResult();
    const recoverRecord = async (id: string): Promise<unknown> => {
      const record = (await records.read(id)) as IntakeRecord | null | undefined;
      if (record?.version !== INTAKE_FORMAT_VERSION) return;
      // The device may have moved since `takenAt`, so its current position is not attached.
      if (record.media) return this.processMedia(record, record.media, { attachPosition: false });
      const media = pendingMedia;
      pendingMedia = null;
      return media ? this.importTemporaryFile(record, media) : records.remove(id);
    };
    await Promise.all((await records.listKeys()).map((id) => runExclusive(id, () => recoverRecord(id))));
  }

  private async importTemporaryFile(record: IntakeRecord, media: RawMedia): Promise<Capture> {
    const capture = await this.importMedia(record, media);
    deleteTemporaryFile(media);
    return capture;
  }

  private async importMedia(
    pending: IntakeRecord,
    { uri, mimeType, durationSec = null }: RawMedia,
  ): Promise<Capture> {
    const record = { ...pending, media: { uri, mimeType, durationSec } };
    await this.dependencies.records.write(record.id, record);
    return this.processMedia(record, record.media, { attachPosition: true });
  }

  private async processMedia(
    record: IntakeRecord,
    media: RawMedia,
    { attachPosition }: { attachPosition: boolean },
  ): Promise<Capture> {
    const { records, files, taker, outbox, isLocationShared, readPosition } = this.dependencies;
    const original = await this.persistOriginal(record.id, media).catch(async (error: unknown) => {
      await records.remove(record.id);
      throw error;
    });
    const removeOriginal = async (): Promise<void> => {
      await records.remove(record.id);
      await files.remove(getOriginalKey(record.id, media));
    };

    const prepared = await prepareCapture(original, isLocationShared()).catch(async (error: unknown) => {
      // An undecodable file never becomes valid. After any other failure the original is retried on the next start.
      if (isDiskFullError(error instanceof AppError ? error.cause : error))
        throw createStorageFullError(error);
      if (error instanceof AppError && error.kind === 'invalid-argument') await removeOriginal();
      throw error;
    });
    const position = attachPosition && isLocationShared() ? await readPosition() : null;
    const capture = buildCapture(record, taker, prepared, position);
    await outbox
      .addCapture(capture, prepared.file)
      .finally(() => deletePreparedFile(prepared.file, original));
    await removeOriginal();
    return capture;
  }

  /** Copies `media` to durable storage, unless an interrupted attempt already did. */
  private async persistOriginal(id: string, media: RawMedia): Promise<LocalFile> {
    const { files } = this.dependencies;
    const key = getOriginalKey(id, media);
    if (!(await files.read(key))) {
      const size = await getFileSize(media.uri);
      if (size > 0) await files.write(key, { uri: media.uri, name: key, mimeType: media.mimeType, size });
    }
    const original = await files.read(key);
    if (!original) throw new AppError('invalid-argument', 'offline.errors.retake');
    return original;
  }
}

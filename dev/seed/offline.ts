import { randomUUID } from 'node:crypto';
import { createFileStore } from '@nearhand/media/s3';
import type { Run } from '@nearhand/shared/instructions';
import { buildStorageKey, type Capture, type FileStore } from '@nearhand/shared/offline';
import { createFileDependencies } from '../../apps/functions/entry/files';
import { LOOPBACK } from '../stack/addresses';
import { createDirectorySigner } from '../stand-ins/file-store/directory-signer';
import { setFaultMode, type FaultMode } from '../stand-ins/file-store/fault-modes';
import type { Plant } from './plant';

function getFileStoreUrl({ ports }: Plant): string {
  return `http://${LOOPBACK}:${ports.files}`;
}

/** Direct access to the file store that the functions use: the S3 server if FILES_BUCKET_URL is set. */
export function getFileStore(plant: Plant): FileStore {
  if (process.env.FILES_BUCKET_URL) return createFileDependencies({ settings: process.env }).files;
  return createFileStore(createDirectorySigner(getFileStoreUrl(plant)));
}

export function setFileStoreMode(plant: Plant, mode: FaultMode): Promise<void> {
  return setFaultMode(getFileStoreUrl(plant), mode, plant.orgId);
}

/** Builds a queued photo capture. */
export function buildCapture(fields: Pick<Capture, 'id' | 'orgId' | 'takerId'> & Partial<Capture>): Capture {
  return {
    takerName: 'Demo Technician',
    runId: null,
    stepId: null,
    callId: null,
    assetId: null,
    label: null,
    type: 'photo',
    storageKey: buildStorageKey({
      orgId: fields.orgId,
      directory: 'captures',
      recordId: fields.id,
      fileName: 'photo.jpg',
    }),
    size: 1000,
    thumbnail: null,
    durationSec: null,
    lat: null,
    lng: null,
    takenAt: 1_700_000_000_000,
    uploadState: 'queued',
    ...fields,
  };
}

/** Stores a capture document owned by the technician, without its file. */
export async function seedCapture(plant: Plant, fields: Partial<Capture> = {}): Promise<Capture> {
  const capture = buildCapture({
    id: randomUUID(),
    orgId: plant.orgId,
    takerId: plant.people.technician.id,
    ...fields,
  });
  await plant.db.doc(`captures/${capture.id}`).set(capture);
  return capture;
}

/** Returns the organisation's captures, oldest first. */
export async function listCaptures({ db, orgId }: Plant): Promise<Capture[]> {
  const { docs } = await db.collection('captures').where('orgId', '==', orgId).get();
  return docs.map((snapshot) => snapshot.data() as Capture).sort((a, b) => a.takenAt - b.takenAt);
}

export async function listRuns({ db, orgId }: Plant): Promise<Run[]> {
  const { docs } = await db.collection('runs').where('orgId', '==', orgId).get();
  return docs.map((snapshot) => snapshot.data() as Run);
}

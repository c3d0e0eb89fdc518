import { addAnswer, buildRun } from '../../../dev/faults/sample-data';
import { buildCapture } from '../../../dev/seed/offline';
import { MEMBERS, ORG, type RuleRow } from '../table';

const run = addAnswer(buildRun('one'), 5);
const nextRevision = { revision: run.revision + 1 };
const completed = { state: 'completed', finishedAt: 1 };
const allow: RuleRow['allow'] = { get: MEMBERS, list: MEMBERS, create: ['owner'], update: ['owner'] };

const privateCall = { orgId: ORG, assetId: null, participantIds: ['owner', 'peer'] };

function buildCaptureRow(name: string, field: 'runId' | 'assetId' | 'callId', value: string): RuleRow {
  return {
    name,
    path: 'captures/one',
    data: { ...buildCapture({ id: 'one', orgId: ORG, takerId: 'owner', [field]: value }) },
    where: [
      ['orgId', '==', ORG],
      [field, '==', value],
    ],
    validUpdate: { uploadState: 'done' },
    ownerField: 'takerId',
    allow,
  };
}

export const rows: RuleRow[] = [
  {
    path: 'runs/one',
    data: { ...run },
    validUpdate: { ...addAnswer(run, 6) },
    ownerField: 'technicianId',
    allow,
    allowed: [
      { name: 'creating a run that was completed offline', create: completed },
      {
        name: 'aborting a run',
        update: { ...nextRevision, state: 'aborted', abortReason: 'No access', finishedAt: 1 },
      },
    ],
    denied: [
      { name: 'changing a completed run', stored: completed, update: { ...nextRevision, outOfRange: true } },
      {
        name: 'reopening a completed run',
        stored: completed,
        update: { ...nextRevision, state: 'in_progress', finishedAt: null },
      },
      { name: 'an unknown state', update: { ...nextRevision, state: 'approved', finishedAt: 1 } },
      { name: 'completing without finishedAt', update: { ...nextRevision, state: 'completed' } },
      { name: 'an update without a higher revision', update: { outOfRange: true } },
      { name: 'removing answers', update: { ...nextRevision, answers: [] } },
      { name: 'changing the instruction version', update: { ...nextRevision, version: 2 } },
      { name: 'an id that differs from the path', create: { id: 'two' } },
      { name: 'an over-long abort reason', create: { abortReason: 'x'.repeat(2001) } },
    ],
  },
  {
    ...buildCaptureRow('of a run', 'runId', 'one'),
    allowed: [
      {
        name: 'a position and a thumbnail',
        create: { lat: 48.8, lng: -2.3, thumbnail: 'data:image/jpeg;base64,AAAA' },
      },
      {
        name: 'a video',
        create: { type: 'video', storageKey: `${ORG}/captures/one/video.mov`, durationSec: 4.5 },
      },
      {
        name: 'requeueing a failed capture',
        stored: { uploadState: 'failed' },
        update: { uploadState: 'queued' },
      },
      { name: 'replaying done', stored: { uploadState: 'done' }, update: { uploadState: 'done' } },
    ],
    denied: [
      { name: 'creating a capture as done', create: { uploadState: 'done' } },
      {
        name: 'requeueing a done capture',
        stored: { uploadState: 'done' },
        update: { uploadState: 'queued' },
      },
      { name: "another capture's storage key", create: { storageKey: `${ORG}/captures/two/photo.jpg` } },
      {
        name: "another organisation's storage key",
        create: { storageKey: 'elsewhere/captures/one/photo.jpg' },
      },
      { name: 'moving a capture to another run', update: { runId: 'two' } },
      { name: 'an empty file', create: { size: 0 } },
      { name: 'a remote thumbnail URL', create: { thumbnail: 'https://tracker.test/pixel.jpg' } },
      { name: 'an out-of-range latitude', create: { lat: 91, lng: 0 } },
      { name: 'an over-long label', create: { label: 'x'.repeat(401) } },
    ],
  },
  buildCaptureRow('of an asset', 'assetId', 'pump'),
  {
    ...buildCaptureRow('of a call about an asset', 'callId', 'call'),
    existingDocuments: { 'calls/call': { ...privateCall, assetId: 'pump' } },
  },
  {
    ...buildCaptureRow('of a private call', 'callId', 'call'),
    existingDocuments: { 'calls/call': privateCall },
    allow: { ...allow, get: ['owner', 'peer'], list: ['owner', 'peer'] },
    denied: [
      {
        name: "adding a capture to other people's call",
        actor: 'technician',
        create: { takerId: 'technician' },
      },
    ],
  },
];

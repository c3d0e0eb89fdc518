import {
  listBlockingRuns,
  writeOffRun,
  type Asset,
  type BlockingRun,
  type RunWriteOff,
} from '@nearhand/shared/assets';
import type { Run } from '@nearhand/shared/instructions';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { requireOrgRecord } from '../core/records';
import { getAssetRef, requireOrgAsset } from './asset-documents';

/** The runs in progress on the asset that no admin has written off. */
export async function findBlockingRuns(
  transaction: Transaction,
  db: Firestore,
  { id, orgId }: Asset,
): Promise<BlockingRun[]> {
  const queryByAsset = (path: string): Query =>
    db.collection(path).where('orgId', '==', orgId).where('assetId', '==', id);
  const [runs, writeOffs] = await Promise.all([
    transaction.get(
      queryByAsset('runs')
        .where('state', '==', 'in_progress')
        .select('instructionTitle', 'technicianName', 'startedAt'),
    ),
    transaction.get(queryByAsset('runWriteOffs').select()),
  ]);
  const writtenOffIds = new Set(writeOffs.docs.map((writeOff) => writeOff.id));
  return runs.docs
    .filter((run) => !writtenOffIds.has(run.id))
    .map((run) => {
      const { instructionTitle, technicianName, startedAt } = run.data() as Run;
      return { runId: run.id, title: instructionTitle, technicianName, startedAt };
    })
    .sort((a, b) => a.startedAt - b.startedAt);
}

export const handleListBlockingRuns = defineHandler(listBlockingRuns, ({ assetId }, { db, member }) =>
  db.runTransaction(
    async (transaction) =>
      findBlockingRuns(
        transaction,
        db,
        requireOrgAsset(await transaction.get(getAssetRef(db, assetId)), member.orgId),
      ),
    { readOnly: true },
  ),
);

export const handleWriteOffRun = defineHandler(writeOffRun, ({ runId }, context) =>
  context.db.runTransaction(async (transaction) => {
    const { db, member, now } = context;
    const reference = db.doc(`runWriteOffs/${runId}`);
    const run = requireOrgRecord<Run>(await transaction.get(db.doc(`runs/${runId}`)), member.orgId);
    if (run.state !== 'in_progress' || (await transaction.get(reference)).exists) return;
    const writeOff: RunWriteOff = {
      id: runId,
      orgId: run.orgId,
      assetId: run.assetId,
      adminId: member.id,
      adminName: member.name,
      at: now(),
    };
    transaction.create(reference, writeOff);
    writeAuditEntry(transaction, context, 'assets.audit.wroteOff', {
      title: run.instructionTitle,
      name: run.technicianName,
    });
  }),
);

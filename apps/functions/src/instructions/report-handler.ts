import { AppError, createNotFoundError } from '@nearhand/shared/core';
import { createRunReport, type Run } from '@nearhand/shared/instructions';
import type { Capture } from '@nearhand/shared/offline';
import { defineHandler } from '../core/handler';
import { enforceRateLimit } from '../core/rate-limit';
import { readVersion } from './instruction-store';

const REPORT_RATE_LIMIT = { maxCount: 120, windowMs: 3_600_000 };

export const reportHandler = defineHandler(
  createRunReport,
  async ({ runId, revision, ...options }, context) => {
    const { db, files, member } = context;
    const run = (await db.doc(`runs/${runId}`).get()).data() as Run | undefined;
    // A run that is missing or behind on the server is still in a device's outbox.
    if (run?.orgId !== member.orgId || run.revision < revision) {
      throw new AppError('not-found', 'instructions.errors.runNotSynced');
    }
    await enforceRateLimit(context, `runReport:${member.id}`, REPORT_RATE_LIMIT);

    const loaded = await db.runTransaction(
      (transaction) => readVersion(transaction, db, run.instructionId, run.version),
      { readOnly: true },
    );
    // The client writes the run, so its instruction reference is untrusted.
    if (loaded?.version.orgId !== member.orgId || !loaded.version.published) throw createNotFoundError();

    const snapshot = await db
      .collection('captures')
      .where('orgId', '==', member.orgId)
      .where('runId', '==', runId)
      .get();
    const captures = snapshot.docs
      .map((capture) => capture.data() as Capture)
      .sort((a, b) => a.takenAt - b.takenAt);

    const { loadReportImages } = await import('./report/load-report-images');
    const { renderRunReport } = await import('./report/render-run-report');
    const images = await loadReportImages(files, captures);
    const pdf = await renderRunReport({ ...options, run, steps: loaded.steps, images });
    return { pdfBase64: pdf.toString('base64') };
  },
);

import { AppError, type User } from '@nearhand/shared/core';
import { buildVersionId, type RunFilter, type RunRecord, type Step } from '@nearhand/shared/instructions';
import { buildRunRows } from '@nearhand/shared/run-export';
import dayjs from 'dayjs';
import { getServerTime } from '../clock';
import { i18n } from '../i18n';
import { fetchRuns } from './runs.api';
import { saveCsv } from './table-files';
import { loadPublishedSteps } from './steps.api';

const MAX_EXPORT_RUNS = 5000;

/** Exports every run that matches `filter`. It fails above `MAX_EXPORT_RUNS`, so a file is never silently partial. */
export async function exportRuns(member: User, filter: RunFilter): Promise<void> {
  const runs = await fetchRuns(member.orgId, filter, MAX_EXPORT_RUNS + 1);
  if (runs.length > MAX_EXPORT_RUNS) {
    throw new AppError('resource-exhausted', 'instructions.errors.tooManyRuns', { max: MAX_EXPORT_RUNS });
  }
  const stepsByVersionId = new Map<string, Step[]>();
  const records: RunRecord[] = [];
  for (const run of runs) {
    const versionId = buildVersionId(run.instructionId, run.version);
    const steps = stepsByVersionId.get(versionId) ?? (await loadPublishedSteps(member, run));
    stepsByVersionId.set(versionId, steps);
    records.push({ run, steps });
  }
  await saveCsv(`runs-${dayjs(getServerTime()).format('YYYY-MM-DD')}.csv`, buildRunRows(i18n.t, records));
}

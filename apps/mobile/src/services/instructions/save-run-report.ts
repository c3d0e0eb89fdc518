import type { Language } from '@nearhand/shared/i18n';
import { createRunReport, describeRun, type Run } from '@nearhand/shared/instructions';
import { toByteArray } from 'base64-js';
import dayjs from 'dayjs';
import { invokeOperation } from '../invoke-operation';
import { saveFile } from '../offline/files';

export async function saveRunReport(run: Run, language: Language): Promise<void> {
  const startDate = dayjs(run.startedAt);
  const { pdfBase64 } = await invokeOperation(createRunReport, {
    runId: run.id,
    revision: run.revision,
    language,
    utcOffsetMinutes: startDate.utcOffset(),
  });
  const baseName = describeRun(run)
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .slice(0, 80);
  await saveFile({
    name: `${baseName}-${startDate.format('YYYY-MM-DD')}.pdf`,
    mimeType: 'application/pdf',
    content: toByteArray(pdfBase64),
  });
}

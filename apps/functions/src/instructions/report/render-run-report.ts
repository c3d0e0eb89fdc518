import { getTextDirection, type Language } from '@nearhand/shared/i18n';
import { createTranslator } from '@nearhand/shared/translator';
import {
  describeAnswerContext,
  describeRun,
  formatAnswer,
  formatStepLabel,
  getRunFacts,
  getUnrecordedCaptures,
  getVisits,
  isolateLeftToRight,
  joinLabels,
  type RunRecord,
} from '@nearhand/shared/instructions';
import type { CaptureImage } from './load-report-images';
import { ReportWriter, type ReportImage } from './report-writer';

interface ReportOptions extends RunRecord {
  images: readonly CaptureImage[];
  language: Language;
  utcOffsetMinutes: number;
}

function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

export function renderRunReport({
  run,
  steps,
  images,
  language,
  utcOffsetMinutes,
}: ReportOptions): Promise<Buffer> {
  const t = createTranslator(language);
  const writer = new ReportWriter(describeRun(run), getTextDirection(language));

  function formatDateTime(timestamp: number): string {
    const isoText = new Date(timestamp + utcOffsetMinutes * 60_000).toISOString();
    return isolateLeftToRight(t, isoText.slice(0, 19).replace('T', ' '));
  }

  function selectImages(captureIds: readonly string[]): ReportImage[] {
    return images
      .filter(({ capture }) => captureIds.includes(capture.id))
      .map(({ capture, jpeg, isThumbnail }) => ({
        jpeg,
        caption: joinLabels(
          t(`instructions.media.${capture.type}`),
          formatDateTime(capture.takenAt),
          isThumbnail &&
            t(
              capture.uploadState === 'done'
                ? 'instructions.report.seeApp'
                : 'instructions.report.notUploaded',
            ),
        ),
      }));
  }

  writer.writeBanner(joinLabels(t('common.appName'), t('instructions.report.title')));
  writer.writeText(run.instructionTitle, { size: 20, bold: true });
  writer.writeField(t('instructions.record.version'), String(run.version));
  writer.writeField(
    t('instructions.record.state'),
    joinLabels(
      t(`instructions.runState.${run.state}`),
      run.outOfRange && t('instructions.record.outOfRange'),
    ),
    { bold: true, color: run.outOfRange ? 'warning' : 'text' },
  );
  for (const { label, value } of getRunFacts(t, run, formatDateTime)) writer.writeField(label, value);
  writer.writeField(t('instructions.report.timeZone'), formatUtcOffset(utcOffsetMinutes));

  for (const visit of getVisits(run, steps)) {
    const { step, answer } = visit;
    writer.writeDivider();
    writer.writeText(formatStepLabel(t, step), { bold: true });
    if (step.body) writer.writeText(step.body, { size: 9, color: 'secondary' });
    writer.writeText(
      joinLabels(
        formatAnswer(t, step.input, answer),
        answer.outOfRange && t('instructions.record.outOfRange'),
        answer.superseded && t('instructions.record.superseded'),
      ),
      { size: 12, bold: !answer.superseded, color: answer.outOfRange ? 'warning' : 'text' },
    );
    // U+2068 and U+2069 isolate the note, whose direction can differ from the report's.
    if (answer.note) writer.writeText(`${t('instructions.record.note')}: \u2068${answer.note}\u2069`);
    writer.writeText(describeAnswerContext(t, visit, formatDateTime), { size: 8, color: 'secondary' });
    writer.writeImages(selectImages(answer.captureIds));
  }

  const otherCaptures = getUnrecordedCaptures(
    run,
    images.map(({ capture }) => capture),
  );
  if (otherCaptures.length > 0) {
    writer.writeDivider();
    writer.writeText(t('instructions.summary.otherCaptures'), { bold: true });
    writer.writeImages(selectImages(otherCaptures.map(({ id }) => id)));
  }

  return writer.finishDocument((page, total) =>
    joinLabels(
      t('instructions.report.page', { page, total }),
      `${t('instructions.record.run')} ${isolateLeftToRight(t, run.id)}`,
    ),
  );
}

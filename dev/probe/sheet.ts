import { readFile } from 'node:fs/promises';
import { createTranslator } from '@nearhand/shared/translator';
import { importSteps } from '@nearhand/shared/instruction-import';
import { readTable } from '@nearhand/shared/tables';

const t = createTranslator('en');

export async function probeFile(file: string): Promise<unknown> {
  const { steps, errors } = await importSteps(async (spec) => readTable(await readFile(file), spec));
  const getStepOrder = (id: string | null): number | null =>
    steps.find((step) => step.id === id)?.order ?? null;
  return {
    steps: (errors.length > 0 ? [] : steps).map(({ title, body, media, input, branches, defaultNext }) => ({
      title,
      body,
      mediaUrl: media.find((item) => item.kind === 'link')?.url ?? null,
      input,
      branches: branches.map(({ condition, gotoStepId }) => ({ condition, goto: getStepOrder(gotoStepId) })),
      next: getStepOrder(defaultNext),
    })),
    errors: errors.map(({ row, messageKey, values }) => ({ row, message: t(messageKey, values) })),
  };
}

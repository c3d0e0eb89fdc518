import { readFile } from 'node:fs/promises';
import { translatorFor } from '@nearhand/shared/i18n';
import { importSteps } from '@nearhand/shared/instruction-import';

const t = translatorFor('en');

export async function probe(file: string): Promise<unknown> {
  const { steps, errors } = importSteps(await readFile(file));
  const orderOf = (id: string | null): number | null => steps.find((step) => step.id === id)?.order ?? null;
  return {
    steps: (errors.length > 0 ? [] : steps).map(({ title, body, media, input, branches, defaultNext }) => ({
      title,
      body,
      mediaUrl: media.find((item) => item.kind === 'link')?.url ?? null,
      input,
      branches: branches.map(({ condition, gotoStepId }) => ({ condition, goto: orderOf(gotoStepId) })),
      next: orderOf(defaultNext),
    })),
    errors: errors.map(({ row, messageKey, values }) => ({ row, message: t(messageKey, values) })),
  };
}

import type { Translate } from '../i18n/message.types';
import { getColumnHeader, STEP_TABLE, type StepColumn } from './columns';

/** A small instruction that shows each way of filling in the columns. It imports as it is. */
export function buildTemplateRows(t: Translate): (string | number | null)[][] {
  const getExampleText = (
    step: 'isolate' | 'pressure' | 'adjust' | 'photo',
  ): { title: string; description: string } => ({
    title: t(`instructions.import.example.${step}`),
    description: t(`instructions.import.example.${step}Text`),
  });
  const rows: Partial<Record<StepColumn, string | number>>[] = [
    { step: 1, ...getExampleText('isolate'), inputType: 'yesno', condition: 'answer = no', goTo: 'END' },
    { step: 2, ...getExampleText('pressure'), inputType: 'number', min: 2, max: 6.5, unit: 'bar', goTo: 4 },
    { step: 2, condition: 'answer < 2 or answer > 6.5', goTo: 3 },
    { step: 3, ...getExampleText('adjust'), inputType: 'none', goTo: 2 },
    { step: 4, ...getExampleText('photo'), inputType: 'photo' },
  ];
  const columns = Object.keys(STEP_TABLE.columns) as StepColumn[];
  return [columns.map(getColumnHeader), ...rows.map((row) => columns.map((column) => row[column] ?? null))];
}

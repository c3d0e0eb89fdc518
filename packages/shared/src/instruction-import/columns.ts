import { INSTRUCTION_LIMITS } from '../instructions';
import type { TableRow, TableSpec } from '../tables';

const columns = {
  step: ['Step', 'Step no', 'Step number', 'Step ID', 'الخطوة'],
  title: ['Title', 'Step title', 'العنوان'],
  description: ['Description', 'Text', 'Body', 'Instructions', 'Details', 'الوصف'],
  mediaUrl: ['MediaURL', 'Media', 'Media link', 'URL', 'Link'],
  inputType: ['InputType', 'Input', 'Input kind', 'Answer type'],
  min: ['Min', 'Minimum', 'Min value', 'Lower limit'],
  max: ['Max', 'Maximum', 'Max value', 'Upper limit'],
  condition: ['Condition', 'Conditions', 'Rule'],
  goTo: ['GoTo', 'Go to step', 'Next step', 'Jump to'],
  unit: ['Unit', 'Units'],
} as const;

export type StepColumn = keyof typeof columns;
export type StepRow = TableRow<StepColumn>;

export const STEP_TABLE: TableSpec<StepColumn> = {
  columns,
  required: ['step', 'title'],
  maxRows: INSTRUCTION_LIMITS.steps,
  maxBytes: 5 * 1024 * 1024,
};

export function getColumnHeader(column: StepColumn): string {
  return columns[column][0];
}

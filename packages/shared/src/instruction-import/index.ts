export { STEP_TABLE } from './columns';
export { importSteps, type ImportError, type ImportResult } from './import-steps';
export { buildTemplateRows } from './template';

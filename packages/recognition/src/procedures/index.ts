export { extractFields, findTagCandidates } from './fields';
export { extractWrittenProcedures } from './written-procedures';
export { extractSpokenProcedure } from './spoken-procedure';

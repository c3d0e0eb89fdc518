export { buildRunRows } from './run-rows';

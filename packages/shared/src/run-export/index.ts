export { buildRunsCsv } from './runs-csv';

export { runsCsv } from './runs-csv';

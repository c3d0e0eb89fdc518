export { decodeText } from './decode-text';
export { checkTableSize, readTable } from './read-table';
export type { Table, TableRow, TableSpec } from './table.types';
export { toCsv } from './write-csv';

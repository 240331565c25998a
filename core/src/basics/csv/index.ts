export { type Cell, unguard, writeCsv, writeCsvLines } from './write';

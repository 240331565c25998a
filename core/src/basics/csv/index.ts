export { type Cell, unguard, writeCsv } from './write';

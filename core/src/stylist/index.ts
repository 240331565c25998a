export { readGarmentName } from './names';

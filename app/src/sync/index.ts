export { type Account, openAccount } from './account';
export { type LocalValue, localValue, type NextValue } from './localValues';
export { picturesInUse } from './pictureUse';
export {
  grantSchema,
  readSession,
  type Session,
  writeSession,
} from './session';

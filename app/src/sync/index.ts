export { type Account, openAccount } from './account';
export { type LocalValue, localValue, type NextValue } from './localValues';
export type { Pictures } from './pictures';
export { readSession, type Session, writeSession } from './session';

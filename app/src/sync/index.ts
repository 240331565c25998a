export { type Account, openAccount } from './account';
export { type LocalValue, localValue, type NextValue } from './localValues';
export { readSession, type Session, writeSession } from './session';

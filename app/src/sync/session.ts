import { z } from 'zod';

import { storedUserSchema, verifyResponseSchema } from '@almirah/core/schemas';

import type { Vault } from '../services/types';
import { readStored } from '../store';

/** An older server's user lacks the newer settings. Sync then says to update it. */
export const grantSchema = verifyResponseSchema.extend({
  user: storedUserSchema,
});

/** The token is kept with the address that issued it, and goes to no other. */
const sessionSchema = grantSchema.extend({ serverUrl: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export async function readSession(vault: Vault): Promise<Session | null> {
  return readStored(sessionSchema, await vault.read()) ?? null;
}

export function writeSession(vault: Vault, session: Session): Promise<void> {
  return vault.write(JSON.stringify(session));
}

/** Prefixes an account's storage keys and names its folder of files. */
export function namespaceOf({ serverUrl, user }: Session): string {
  return `${serverUrl.replace(/[^a-z0-9.-]+/gi, '_')}_${user.id}`;
}

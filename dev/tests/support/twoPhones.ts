import { expect } from 'vitest';

import type { Replica } from '@almirah/core/records';

import type { Client } from '../../../server/test/support/client';
import type { TestServer } from '../../../server/test/support/testServer';

import { TestPhone } from './testPhone';

export const ORDERS: [string, <T>(a: T, b: T) => T[]][] = [
  ['A then B', (a, b) => [a, b]],
  ['B then A', (a, b) => [b, a]],
];

export const JOURNALS: [string, (phone: TestPhone) => Promise<void>][] = [
  ['after a restart', phone => phone.launch()],
  ['with no journal', phone => phone.dropJournal()],
];

/** An owner with a lamp, and two phones that hold it and are offline. */
export async function twoPhones(
  server: TestServer,
): Promise<{ owner: Client; a: TestPhone; b: TestPhone; lamp: string }> {
  const owner = await server.signIn();
  const { id: lamp } = await owner.add('/items', {
    name: 'Lamp',
    purchasePriceMinor: 4000,
  });
  const a = await TestPhone.away(server, owner);
  const b = await TestPhone.away(server, owner);
  return { owner, a, b, lamp };
}

/** The server's records, once the phones have come back in turn and agree. */
export async function meet(
  owner: Client,
  ...phones: TestPhone[]
): Promise<Replica> {
  for (const phone of [...phones, ...phones]) await phone.visit();
  const stored = await owner.pull();
  for (const phone of phones) {
    expect(phone.state.records.queue).toEqual([]);
    expect(phone.account.records()).toEqual(stored);
  }
  return stored;
}

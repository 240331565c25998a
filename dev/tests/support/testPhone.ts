import { onTestFinished } from 'vitest';

import { create, newId } from '@almirah/core/records';
import type { Fields, Item } from '@almirah/core/schemas';

import { selectUnsentWork, type State } from '../../../app/src/store';
import { type Account, openAccount } from '../../../app/src/sync';
import type { Client } from '../../../server/test/support/client';
import { plainPicture } from '../../../server/test/support/fixtures';
import type { TestServer } from '../../../server/test/support/testServer';

import { type Link, startLink } from './link';
import { MemoryDevice } from './memoryDevice';

type Owner = Pick<Client, 'url' | 'token' | 'user'>;

/** The app's real data layer, on a device in memory, talking to a real server. */
export class TestPhone {
  readonly device = new MemoryDevice();
  readonly link: Link;
  owner: Owner;
  account!: Account;
  /** How far ahead this phone's clock runs. */
  clockErrorMs = 0;

  constructor(owner: Owner, link: Link) {
    this.owner = owner;
    this.link = link;
    onTestFinished(() => this.close());
  }

  /** Signed in and synced. */
  static async of(owner: Owner, clockErrorMs = 0): Promise<TestPhone> {
    const phone = new TestPhone(owner, await startLink(owner.url));
    phone.clockErrorMs = clockErrorMs;
    await phone.launch();
    await phone.sync();
    return phone;
  }

  /** Another phone of an owner's, which has synced and is now offline. */
  static async away(
    server: TestServer,
    { user }: Owner,
    clockErrorMs = 0,
  ): Promise<TestPhone> {
    const phone = await TestPhone.of(
      await server.signIn(user.email),
      clockErrorMs,
    );
    phone.goOffline();
    return phone;
  }

  get state(): State {
    return this.account.store.getState();
  }

  get items(): Record<string, Item> {
    return this.account.records().tables.items;
  }

  /** Starts the app afresh, from only what the device holds. */
  async launch(): Promise<void> {
    await this.account?.close();
    const { token, user } = this.owner;
    this.account = await openAccount(
      this.device,
      { serverUrl: this.link.url, token, user },
      () => new Date(Date.now() + this.clockErrorMs),
    );
  }

  goOffline(): void {
    this.device.setReachable(false);
  }

  /** Goes online, and waits for one whole try. */
  async sync(): Promise<void> {
    this.device.setReachable(true);
    await this.account.syncNow();
  }

  /** Syncs until all is sent that can be, pictures too, and goes offline. */
  async visit(): Promise<void> {
    await this.sync();
    for (let n = 0; n < 3 && selectUnsentWork(this.state); n++)
      await this.sync();
    this.goOffline();
    await this.account.syncNow();
  }

  /** Leaves the phone as release 1.0.0 would have: with records, and no journal. */
  async dropJournal(): Promise<void> {
    await this.account.close();
    for (const key of this.device.values.keys())
      if (key.includes('/journal/')) this.device.values.delete(key);
    await this.launch();
  }

  async addItem(name: string, fields: Fields<'items'> = {}): Promise<string> {
    const change = create('items', { name, ...fields });
    await this.account.save([change]);
    return change.id;
  }

  async takePhoto(bytes?: Buffer): Promise<string> {
    const uri = `picker/${newId()}.jpg`;
    this.device.contents.set(
      uri,
      bytes ?? (await plainPicture().jpeg().toBuffer()),
    );
    return this.account.pictures
      .keep(uri)
      .finally(() => this.device.contents.delete(uri));
  }

  async close(): Promise<void> {
    await this.account?.close();
    this.link.close();
  }
}

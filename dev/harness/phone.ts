import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Page } from '@playwright/test';

import type { PlannedNotification } from '../../app/src/services';
import { request, signIn } from '../../server/test/support/client';
import {
  cookieFor,
  NETWORK_CHANNEL,
  NOTIFICATION_CHANNEL,
  type Switch,
  VAULT_KEY,
} from '../preview/switches';

import type { Site } from './site';

type Trigger = () => Promise<unknown>;
type ChosenFile = Uint8Array | string | { name: string; bytes: Uint8Array };

async function payloadOf(
  file: ChosenFile,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  if (typeof file === 'string')
    return payloadOf({ name: basename(file), bytes: await readFile(file) });
  if (file instanceof Uint8Array)
    return payloadOf({ name: 'photo.jpg', bytes: file });
  return {
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(file.bytes),
  };
}

/**
 * A test clicks faster than anyone taps, and a busy machine stretches a double
 * click. This stamps clicks and touches a second apart, and both halves of a
 * double click alike.
 */
function paceClicks(): void {
  let value = 0;
  addEventListener(
    'click',
    click => {
      const { pointerType } = click as PointerEvent;
      if (click.detail < 2 || pointerType === 'touch') value += 1000;
      Object.defineProperty(click, 'timeStamp', { value });
    },
    { capture: true },
  );
}

function storeOnce({ key, secret }: { key: string; secret: string }): void {
  if (!sessionStorage.getItem(secret)) localStorage.setItem(key, secret);
  sessionStorage.setItem(secret, 'stored');
}

/** The preview in one browser, used as its owner would. */
export class Phone {
  readonly page: Page;
  /** That of the latest `signIn`. */
  token = '';
  readonly #site: Site;
  readonly #email: string;

  constructor(page: Page, site: Site, email: string) {
    this.page = page;
    this.#site = site;
    this.#email = email;
  }

  async open(): Promise<void> {
    await this.page.addInitScript(paceClicks);
    await this.page.goto(this.#site.url);
  }

  /** Opens the app with a new session in its vault, which spares each test the form. */
  async signIn(): Promise<void> {
    const { api, mailbox, url } = this.#site;
    const { token, user } = await signIn(api.url, mailbox, this.#email);
    this.token = token;
    await this.page.addInitScript(storeOnce, {
      key: VAULT_KEY,
      secret: JSON.stringify({ token, user, serverUrl: `${url}api` }),
    });
    await this.open();
    await this.page.getByText('Current value').waitFor({ timeout: 60_000 });
  }

  /** Signs in and opens these tabs, each within the one before. */
  async startAt(...tabs: string[]): Promise<void> {
    await this.signIn();
    for (const tab of tabs) await this.openTab(tab);
  }

  /** Ends the session on the server, without the phone's knowing. */
  async expireSession(): Promise<void> {
    const { token } = this;
    await request(`${this.#site.api.url}/auth/sign-out`, 'POST', { token });
  }

  /** Runs the page so many times slower, like a cheap phone. */
  async slowDown(rate: number): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setCPUThrottlingRate', { rate });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  setOffline(offline: boolean): Promise<void> {
    return this.#flip('offline', offline);
  }

  denyCamera(): Promise<void> {
    return this.#flip('camera-denied', true);
  }

  /** Only a development build follows this. */
  setLargeText(large: boolean): Promise<void> {
    return this.#flip('large-text', large);
  }

  async chooseFiles(trigger: Trigger, files: ChosenFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger(),
    ]);
    await chooser.setFiles(await Promise.all(files.map(payloadOf)));
  }

  async shared(trigger: Trigger): Promise<{ name: string; bytes: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      trigger(),
    ]);
    return {
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    };
  }

  notifications(): Promise<PlannedNotification[]> {
    return this.page.evaluate(
      key => JSON.parse(localStorage.getItem(key) ?? '[]'),
      NOTIFICATION_CHANNEL,
    );
  }

  #flip(name: Switch, on: boolean): Promise<void> {
    return this.page.evaluate(
      ({ cookie, channel, wentOffline }) => {
        document.cookie = cookie;
        new BroadcastChannel(channel).postMessage(wentOffline);
      },
      {
        cookie: cookieFor(name, on),
        channel: NETWORK_CHANNEL,
        wentOffline: name === 'offline' && on,
      },
    );
  }
}

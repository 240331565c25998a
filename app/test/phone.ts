import { localDay } from '@almirah/core/basics/dates';
import { applyEdit, newId } from '@almirah/core/records';

import { newReplica } from '../../core/test/newReplica';
import { MemoryDevice } from '../../dev/tests/support/memoryDevice';
import { pulled } from '../src/store';
import { openAccount } from '../src/sync';
import { writeSession } from '../src/sync/session';

/** A phone with no connection. */
export function offlineServices() {
  const phone = new MemoryDevice();
  phone.setReachable(false);
  let secret = null;
  return {
    ...phone,
    device: {
      locale: 'en-US',
      defaultServerUrl: 'https://localhost',
      allowsPlainHttp: false,
      setAppearance() {},
    },
    vault: {
      read: async () => secret,
      write: async next => (secret = next),
      clear: async () => (secret = null),
    },
    notifications: {
      askPermission: async () => true,
      schedule: async () => {},
      onOpen: () => () => {},
    },
    haptics: { select() {}, succeed() {} },
  };
}

/** The same, signed in, with the outcome of `changes` in its cache. */
export async function signedInServices(changes) {
  const services = offlineServices();
  const now = new Date().toISOString();
  const opened = newReplica(now);
  const session = {
    serverUrl: services.device.defaultServerUrl,
    token: 'token',
    user: opened.user,
  };
  const replica = applyEdit(opened, {
    id: newId(),
    updatedAt: now,
    today: localDay(),
    changes,
  });

  await writeSession(services.vault, session);
  const account = await openAccount(services, session);
  account.store.dispatch(
    pulled({ cache: { replica, cursor: '0', pulledAt: now }, queue: [] }),
  );
  await account.store.flushCache();
  await account.close();
  return services;
}

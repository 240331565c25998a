import * as Keychain from 'react-native-keychain';

import type { Vault } from '../services';

const service = 'com.almirah.session';

export const vault: Vault = {
  async read() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    await Keychain.setGenericPassword('session', secret, {
      service,
      // A backup restored on another phone must not carry the token with it.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};

import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../services';

import {
  absolutePath,
  makeRoomFor,
  OUTBOX,
  outboxOf,
  removeIfPresent,
  uriOfPath,
} from './paths';

export const sharing: Sharing = {
  async shareFile({ path, name, mimeType, message }) {
    await removeIfPresent(OUTBOX);
    const copy = await makeRoomFor(
      `${outboxOf(path)}/${name.replace(/[/\\:*?"<>|#%]/g, '-')}`,
    );
    await RNFS.copyFile(absolutePath(path), copy);
    await Share.open({
      url: uriOfPath(copy),
      type: mimeType,
      message,
      failOnCancel: false,
    });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};

import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../services';

import { absolutePath, makeRoomFor, removeIfPresent } from './paths';

/** On Android the share sheet can reach the caches folder only. */
const OUTBOX = `${RNFS.CachesDirectoryPath}/outbox`;

export const sharing: Sharing = {
  async shareFile({ path, name, mimeType, message }) {
    await removeIfPresent(OUTBOX);
    const copy = await makeRoomFor(
      `${OUTBOX}/${name.replace(/[/\\:*?"<>|#%]/g, '-')}`,
    );
    await RNFS.copyFile(absolutePath(path), copy);
    await Share.open({
      url: `file://${encodeURI(copy)}`,
      type: mimeType,
      message,
      failOnCancel: false,
    });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};

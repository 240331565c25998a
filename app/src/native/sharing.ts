import { viewDocument } from '@react-native-documents/viewer';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { NamedFile, Sharing } from '../services';

import {
  absolutePath,
  makeRoomFor,
  OUTBOX,
  outboxOf,
  removeIfPresent,
  uriOfPath,
} from './paths';

/** The address of a copy under the name that other apps should see. */
async function inOutbox({ path, name }: NamedFile): Promise<string> {
  await removeIfPresent(OUTBOX);
  const copy = await makeRoomFor(
    `${outboxOf(path)}/${name.replace(/[/\\:*?"<>|#%]/g, '-')}`,
  );
  await RNFS.copyFile(absolutePath(path), copy);
  return uriOfPath(copy);
}

export const sharing: Sharing = {
  async shareFile(file) {
    await Share.open({
      url: await inOutbox(file),
      type: file.mimeType,
      message: file.message,
      failOnCancel: false,
    });
  },
  async viewFile(file) {
    const uri = await inOutbox(file);
    // An Android phone may have no app that shows this type.
    await viewDocument({ uri, mimeType: file.mimeType }).catch(() =>
      sharing.shareFile(file),
    );
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};

import RNFS from 'react-native-fs';

import type { Files } from '../services';

import {
  absolutePath,
  makeRoomFor,
  outboxOf,
  pathOfUri,
  removeIfPresent,
  uriOfPath,
} from './paths';

/** The library's 5 and 15 seconds are too short for a weak signal or a large export. */
const SILENCE_MS = 60_000;

const fileUri = (path: string): string => uriOfPath(absolutePath(path));

function isWebPage(headers: Record<string, string>): boolean {
  return Object.entries(headers).some(
    ([name, value]) =>
      name.toLowerCase() === 'content-type' && value.includes('html'),
  );
}

/** Resolves to the HTTP status. */
function fetchFile(
  fromUrl: string,
  headers: Record<string, string>,
  toFile: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    let webPage = false;
    RNFS.downloadFile({
      fromUrl,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: SILENCE_MS,
      readTimeout: SILENCE_MS,
      begin: answer => (webPage = isWebPage(answer.headers)),
      // When iOS could resume a broken download, the promise never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(({ statusCode }) => {
      if (statusCode === 200 && webPage)
        reject(new Error('The network answered with a web page'));
      else resolve(statusCode);
    }, reject);
  });
}

export const files: Files = {
  async keep(uri, path) {
    await RNFS.moveFile(pathOfUri(uri), await makeRoomFor(absolutePath(path)));
  },

  async download(url, headers, path) {
    const partial = await makeRoomFor(`${absolutePath(path)}.part`);
    try {
      const status = await fetchFile(url, headers, partial);
      if (status === 200)
        await RNFS.moveFile(partial, await makeRoomFor(absolutePath(path)));
      return status;
    } finally {
      await removeIfPresent(partial);
    }
  },

  async writeText(path, text) {
    await RNFS.writeFile(await makeRoomFor(absolutePath(path)), text, 'utf8');
  },

  readBase64: path => RNFS.readFile(absolutePath(path), 'base64'),

  async uriOf(path) {
    return (await RNFS.exists(absolutePath(path))) ? fileUri(path) : null;
  },

  async attach(form, path, mimeType) {
    form.append('file', { uri: fileUri(path), name: 'file', type: mimeType });
  },

  async list(folder) {
    const absolute = absolutePath(folder);
    return (await RNFS.exists(absolute)) ? RNFS.readdir(absolute) : [];
  },

  async remove(path) {
    await removeIfPresent(absolutePath(path));
    await removeIfPresent(outboxOf(path));
  },
};

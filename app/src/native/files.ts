import RNFS from 'react-native-fs';

import type { Files } from '../services';

import { absolutePath, makeRoomFor, removeIfPresent } from './paths';

const fileUri = (path: string): string =>
  `file://${encodeURI(absolutePath(path))}`;

const pathOfUri = (uri: string): string =>
  uri.startsWith('file://') ? decodeURI(uri.slice('file://'.length)) : uri;

function isWebPage(headers: Record<string, string>): boolean {
  return Object.entries(headers).some(
    ([name, value]) =>
      name.toLowerCase() === 'content-type' && value.includes('html'),
  );
}

export const files: Files = {
  async keep(uri, path) {
    await RNFS.copyFile(pathOfUri(uri), await makeRoomFor(absolutePath(path)));
  },

  async download(url, headers, path) {
    const partial = await makeRoomFor(`${absolutePath(path)}.part`);
    let answerHeaders: Record<string, string> = {};
    try {
      const { statusCode } = await RNFS.downloadFile({
        fromUrl: url,
        toFile: partial,
        headers,
        cacheable: false,
        begin: answer => (answerHeaders = answer.headers),
      }).promise;
      if (statusCode !== 200) return statusCode;
      if (isWebPage(answerHeaders))
        throw new Error('The network answered with a web page');
      await RNFS.moveFile(partial, await makeRoomFor(absolutePath(path)));
      return statusCode;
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

  remove: path => removeIfPresent(absolutePath(path)),
};

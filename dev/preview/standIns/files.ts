import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { Files } from '../../../app/src/services';

const store = createStore('almirah-files', 'files');
const objectUrls = new Map<string, string>();

export async function readFile(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`There is no file at ${path}`);
  return blob;
}

export function writeFile(path: string, blob: Blob): Promise<void> {
  objectUrls.delete(path);
  return set(path, blob, store);
}

async function pathsUnder(folder: string): Promise<string[]> {
  const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
  const paths = await store('readonly', table =>
    promisifyRequest(table.getAllKeys(range)),
  );
  return paths.map(String);
}

/** Like a phone's temporary file, it outlives a restart until it is kept. */
export async function temporaryFile(blob: Blob): Promise<string> {
  const uri = URL.createObjectURL(blob);
  await writeFile(uri, blob);
  return uri;
}

export const files: Files = {
  async keep(uri, path) {
    const temporary = await get<Blob>(uri, store);
    await writeFile(path, temporary ?? (await (await fetch(uri)).blob()));
    await delMany([uri], store);
  },

  async download(url, headers, path) {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (response.status !== 200) return response.status;
    const blob = await response.blob();
    if (blob.type.includes('html'))
      throw new Error('The network answered with a web page');
    await writeFile(path, blob);
    return response.status;
  },

  writeText: (path, text) => writeFile(path, new Blob([text])),

  async readBase64(path) {
    const bytes = new Uint8Array(await (await readFile(path)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },

  async uriOf(path) {
    if (!objectUrls.has(path)) {
      const blob = await get<Blob>(path, store);
      if (blob) objectUrls.set(path, URL.createObjectURL(blob));
    }
    return objectUrls.get(path) ?? null;
  },

  async attach(form, path, type) {
    form.append('file', new File([await readFile(path)], 'file', { type }));
  },

  async list(folder) {
    const paths = await pathsUnder(folder);
    return paths
      .map(path => path.slice(folder.length + 1))
      .filter(name => !name.includes('/'));
  },

  async remove(path) {
    const paths = [path, ...(await pathsUnder(path))];
    paths.forEach(gone => objectUrls.delete(gone));
    await delMany(paths, store);
  },
};

import type {
  Files,
  KeyValueStorage,
  Network,
} from '../../../app/src/services/types';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

/** A phone's storage, files and connection in memory, for tests and benchmarks. */
export class MemoryDevice {
  readonly values = new Map<string, string>();
  readonly contents = new Map<string, Buffer>();
  /** While true, every write fails. */
  full = false;
  watchedUrl: string | null = null;
  #reachable = true;
  #listener: ((reachable: boolean) => void) | null = null;

  readonly storage: KeyValueStorage = {
    getItem: async key => this.values.get(key) ?? null,
    setItem: (key, value) => this.storage.setMany({ [key]: value }),
    removeItem: key => this.storage.removeMany([key]),
    getAllKeys: async () => [...this.values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => this.values.delete(key)),
    setMany: async entries => {
      this.#needSpace();
      const pairs = Object.entries(entries).map(
        ([key, value]) => [key, Buffer.from(value)] as const,
      );
      if (pairs.some(([, bytes]) => bytes.length > ANDROID_ROW_LIMIT))
        throw new Error('Row too big');
      for (const [key, bytes] of pairs) this.values.set(key, String(bytes));
    },
  };

  readonly files: Files = {
    keep: async (uri, path) => this.#write(path, this.#read(uri)),
    writeText: async (path, text) => this.#write(path, Buffer.from(text)),
    readBase64: async path => this.#read(path).toString('base64'),
    uriOf: async path => (this.contents.has(path) ? `file://${path}` : null),
    attach: async (form, path, type) =>
      form.append(
        'file',
        new Blob([new Uint8Array(this.#read(path))], { type }),
        'file',
      ),
    list: async folder =>
      this.#under(folder).map(path => path.slice(folder.length + 1)),
    remove: async path =>
      [path, ...this.#under(path)].forEach(each => this.contents.delete(each)),
    download: async (url, headers, path) => {
      const response = await fetch(url, { headers });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.status === 200) this.#write(path, bytes);
      return response.status;
    },
  };

  readonly network: Network = {
    watch: (healthUrl, onChange) => {
      this.watchedUrl = healthUrl;
      this.#listener = onChange;
      onChange(this.#reachable);
      return () => (this.#listener = null);
    },
  };

  setReachable(reachable: boolean): void {
    this.#reachable = reachable;
    this.#listener?.(reachable);
  }

  #needSpace(): void {
    if (this.full) throw new Error('No space left on device');
  }

  #under(folder: string): string[] {
    return [...this.contents.keys()].filter(path =>
      path.startsWith(`${folder}/`),
    );
  }

  #read(path: string): Buffer {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  #write(path: string, bytes: Buffer): void {
    this.#needSpace();
    this.contents.set(path, bytes);
  }
}

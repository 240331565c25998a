import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Day } from '@almirah/core/basics/dates';

/** Durable text by key. Android cannot read back a value over 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** One secret in the Keychain or Keystore. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** Reports whether `healthUrl` answers, until the result is called. */
  watch(healthUrl: string, onChange: (reachable: boolean) => void): () => void;
}

/** `uris` are temporary JPEGs of at most 1440 px: keep them with `Files`. */
export type PickedPhotos =
  | { outcome: 'picked'; uris: string[] }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

/** A call made before the last has answered is cancelled. */
export interface PhotoPicker {
  fromGallery(limit: number): Promise<PickedPhotos>;
  fromCamera(): Promise<PickedPhotos>;
}

export interface DocumentPicker {
  /** A temporary copy of a file to import, or null when cancelled. */
  pickSpreadsheet(): Promise<{
    uri: string;
    name: string;
    size: number | null;
  } | null>;
  /** The same of a PDF. One over `maxBytes` is not copied. */
  pickPdf(
    maxBytes: number,
  ): Promise<{ uri: string; name: string } | 'too large' | null>;
}

/** The app's private files, by relative path. Folders are made as needed. */
export interface Files {
  /** Takes over a picker's temporary file, after which `uri` is gone. */
  keep(uri: string, path: string): Promise<void>;
  /** Resolves to the HTTP status. Only a whole 200 that is no web page is kept. */
  download(
    url: string,
    headers: Record<string, string>,
    path: string,
  ): Promise<number>;
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** An address that `Image` can show, or null when there is no such file. */
  uriOf(path: string): Promise<string | null>;
  /** Adds the file to a multipart body as the field `file`. */
  attach(form: FormData, path: string, mimeType: string): Promise<void>;
  /** The names of the files directly inside a folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
}

export interface NamedFile {
  path: string;
  name: string;
  mimeType: string;
}

/** The system's share sheet and document viewer. Closing them is no error. */
export interface Sharing {
  shareFile(file: NamedFile & { message?: string }): Promise<void>;
  viewFile(file: NamedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Printer {
  /**
   * Renders a self-contained page as a PDF at a `Files` path. Android gives up
   * on one that takes over 30 seconds.
   */
  writePdf(html: string, path: string): Promise<'too long' | void>;
}

export interface PlannedNotification {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** Set when the notification is about one item. */
  itemId?: string;
}

export interface Notifications {
  askPermission(): Promise<boolean>;
  /** Replaces everything pending. An empty plan also clears what is shown. */
  schedule(plan: PlannedNotification[]): Promise<void>;
  /** Reports taps, the one that launched the app included. */
  onOpen(listener: (target: { itemId?: string }) => void): () => void;
}

export interface Haptics {
  select(): void;
  succeed(): void;
}

export interface DatePickerProps {
  title: string;
  value: Day;
  earliest?: Day;
  latest?: Day;
  onPick: (day: Day) => void;
  onCancel: () => void;
}

export interface CodeScannerProps {
  onCode: (code: string) => void;
  onUnavailable: (reason: 'denied' | 'unavailable') => void;
  style?: StyleProp<ViewStyle>;
}

export interface Device {
  /** A BCP 47 tag such as `en-GB`. */
  locale: string;
  /** The address that Sign in offers first. */
  defaultServerUrl: string | null;
  /** False in release builds, which talk HTTPS only. */
  allowsPlainHttp: boolean;
  openSystemSettings(): void;
  /** Makes the keyboard and the system's dialogs follow the owner's choice. */
  setAppearance(choice: 'system' | 'light' | 'dark'): void;
}

/** Everything that the app needs from the phone. */
export interface Services {
  device: Device;
  storage: KeyValueStorage;
  vault: Vault;
  network: Network;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  files: Files;
  sharing: Sharing;
  printer: Printer;
  notifications: Notifications;
  haptics: Haptics;
  /** Shown as a dialog for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
}

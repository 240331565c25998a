import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** Not the caches folder: the system may empty that while photos still wait. */
const ROOT = Platform.select({
  ios: `${RNFS.LibraryDirectoryPath}/Almirah`,
  default: `${RNFS.DocumentDirectoryPath}/almirah`,
});

export function absolutePath(path: string): string {
  return `${ROOT}/${path}`;
}

/** On Android the share sheet can reach the caches folder only. */
export const OUTBOX = `${RNFS.CachesDirectoryPath}/outbox`;

/** The folder of a file's shared copy, named after it so that both go together. */
export function outboxOf(path: string): string {
  return `${OUTBOX}/${path}`;
}

export function uriOfPath(absolute: string): string {
  return `file://${encodeURI(absolute)}`;
}

export function pathOfUri(uri: string): string {
  return decodeURI(uri.replace(/^file:\/\//, ''));
}

export async function removeIfPresent(absolute: string): Promise<void> {
  if (await RNFS.exists(absolute)) await RNFS.unlink(absolute);
}

/** Makes the folder and frees the name, since iOS will not write over a file. */
export async function makeRoomFor(absolute: string): Promise<string> {
  await RNFS.mkdir(absolute.slice(0, absolute.lastIndexOf('/')));
  await removeIfPresent(absolute);
  return absolute;
}

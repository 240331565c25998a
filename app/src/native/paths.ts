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

export async function removeIfPresent(absolute: string): Promise<void> {
  if (await RNFS.exists(absolute)) await RNFS.unlink(absolute);
}

/** Makes the folder and frees the name, since iOS will not write over a file. */
export async function makeRoomFor(absolute: string): Promise<string> {
  await RNFS.mkdir(absolute.slice(0, absolute.lastIndexOf('/')));
  await removeIfPresent(absolute);
  return absolute;
}

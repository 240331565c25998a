const disk = new Set();
const under = path =>
  [...disk].filter(each => `${each}/`.startsWith(`${path}/`));

/** Stands in for react-native-fs, with `disk` as the paths of its files. */
module.exports = {
  disk,
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  LibraryDirectoryPath: '/library',
  downloadFile: jest.fn(),
  mkdir: async () => {},
  exists: async path => under(path).length > 0,
  readdir: async path =>
    under(path).map(each => each.slice(path.length).split('/')[1]),
  unlink: async path => under(path).forEach(each => disk.delete(each)),
  copyFile: async (from, to) => void (disk.has(from) && disk.add(to)),
  moveFile: async (from, to) => void (disk.delete(from) && disk.add(to)),
};

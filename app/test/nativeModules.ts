import { NativeModules } from 'react-native';

const withMethods = (...names) =>
  Object.fromEntries(
    [...names, 'addListener', 'removeListeners'].map(name => [
      name,
      jest.fn(async () => {}),
    ]),
  );

// Only the native halves are replaced, so that these libraries run their own JavaScript.
Object.assign(NativeModules, {
  HtmlToPdf: withMethods('convert'),
  ImagePicker: withMethods('launchCamera', 'launchImageLibrary'),
  NotifeeApiModule: withMethods(
    'cancelTriggerNotifications',
    'createChannel',
    'createTriggerNotification',
  ),
  RNCNetInfo: withMethods('configure', 'getCurrentState'),
  SettingsManager: { getConstants: () => ({ settings: {} }), setValues() {} },
});

// This one is replaced whole, with `disk` as the paths of its files.
jest.mock('react-native-fs', () => {
  const disk = new Set();
  const under = path =>
    [...disk].filter(each => `${each}/`.startsWith(`${path}/`));

  return {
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
});

// Never idle, so that every screen is loaded by being opened.
global.requestIdleCallback = () => {};

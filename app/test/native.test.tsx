import { Platform } from 'react-native';
import notifee from '@notifee/react-native';
import { viewDocument } from '@react-native-documents/viewer';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { files } from '../src/native/files';
import { notifications } from '../src/native/notifications';
import { photoPicker } from '../src/native/photoPicker';
import { sharing } from '../src/native/sharing';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(async () => null),
}));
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
    unlink: async path => under(path).forEach(each => disk.delete(each)),
    copyFile: async (from, to) => disk.has(from) && disk.add(to),
    moveFile: async (from, to) => disk.delete(from) && disk.add(to),
  };
});
jest.mock('react-native-share', () => ({ open: async () => {} }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

beforeEach(() => RNFS.disk.clear());

test('a denied camera is never launched', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await photoPicker.fromCamera()).toEqual({ outcome: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, { outcome: 'cancelled' }],
  [{ errorCode: 'permission' }, { outcome: 'denied' }],
  [{ errorCode: 'others' }, { outcome: 'unavailable' }],
  [
    { assets: [{ uri: 'file:///a.jpg' }, {}] },
    { outcome: 'picked', uris: ['file:///a.jpg'] },
  ],
])('the gallery’s answer %j is understood', async (answer, outcome) => {
  launchImageLibrary.mockResolvedValue(answer);
  expect(await photoPicker.fromGallery(8)).toEqual(outcome);
});

test('photos past the limit are dropped', async () => {
  RNFS.disk.add('/a.jpg').add('/b.jpg');
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }],
  });
  expect((await photoPicker.fromGallery(1)).uris).toEqual(['file:///a.jpg']);
  expect([...RNFS.disk]).toEqual(['/a.jpg']);
});

test('removing an account’s folder leaves no picked or shared copy', async () => {
  const path = 'account/pictures/lamp.img';
  RNFS.disk.add('/caches/my lamp.jpg');
  await files.keep('file:///caches/my%20lamp.jpg', path);
  await sharing.shareFile({ path, name: 'lamp.jpg', mimeType: 'image/jpeg' });
  expect(RNFS.disk.size).toBe(2);
  await files.remove('account');
  expect([...RNFS.disk]).toEqual([]);
});

test('a download that iOS offers to resume fails instead of hanging', async () => {
  RNFS.downloadFile.mockImplementation(({ resumable }) => ({
    promise: new Promise(() => resumable()),
  }));
  await expect(files.download('/media/lamp', {}, 'lamp.img')).rejects.toThrow(
    'interrupted',
  );
});

test('a web page is not kept as a picture', async () => {
  RNFS.downloadFile.mockImplementation(({ begin, toFile }) => {
    begin({ headers: { 'Content-Type': 'text/html' } });
    RNFS.disk.add(toFile);
    return { promise: Promise.resolve({ statusCode: 200 }) };
  });
  await expect(files.download('/media/lamp', {}, 'lamp.img')).rejects.toThrow(
    'web page',
  );
  expect([...RNFS.disk]).toEqual([]);
});

test('only future notifications are scheduled, and a name stays text', async () => {
  const words = { title: 'Due', body: '<b>Lamp' };
  await notifications.schedule([
    { id: 'past', at: Date.now() - 1000, ...words },
    { id: 'future', at: Date.now() + 3_600_000, ...words },
  ]);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      {
        id: 'future',
        body: Platform.OS === 'android' ? '&lt;b>Lamp' : '<b>Lamp',
      },
      {},
    ],
  ]);
});

test('a tap that launches the app is delivered once it listens', async () => {
  const [[onEvent]] = notifee.onBackgroundEvent.mock.calls;
  await onEvent({
    type: 1,
    detail: { notification: { data: { itemId: 'lamp' } } },
  });
  const listener = jest.fn();
  notifications.onOpen(listener)();
  notifications.onOpen(listener);
  expect(listener.mock.calls).toEqual([[{ itemId: 'lamp' }]]);
});

test('a PDF is shown under its own name, from a copy that goes with it', async () => {
  const path = 'owner/pictures/key.full.img';
  RNFS.disk.add('/picked.pdf');
  await files.keep('file:///picked.pdf', path);
  await sharing.viewFile({
    path,
    name: 'Order 1/2.pdf',
    mimeType: 'application/pdf',
  });
  expect(viewDocument).toHaveBeenCalledWith({
    uri: `file:///caches/outbox/${path}/Order%201-2.pdf`,
    mimeType: 'application/pdf',
  });
  expect(RNFS.disk.size).toBe(2);
  await files.remove('owner');
  expect(RNFS.disk.size).toBe(0);
});

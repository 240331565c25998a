import { NativeModules, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { VisionCamera } from 'react-native-vision-camera';

import { files } from '../src/native/files';
import { photoPicker } from '../src/native/photoPicker';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn(async () => true) },
}));

const { launchCamera, launchImageLibrary } = NativeModules.ImagePicker;

function written(name) {
  const path = `/caches/rn_image_picker_lib_temp_${name}.jpg`;
  RNFS.disk.add(path);
  return { uri: `file://${path}` };
}

function choose(answer, limit = 8) {
  launchImageLibrary.mockImplementationOnce((_, reply) => reply(answer));
  return photoPicker.fromGallery(limit);
}

beforeEach(() => {
  RNFS.disk.clear();
  jest.clearAllMocks();
});

test('a denied camera is never launched', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);
  expect(await photoPicker.fromCamera()).toEqual({ outcome: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ assets: [{}] }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'unavailable'],
])('the gallery’s answer %j means %s', async (answer, outcome) => {
  expect(await choose(answer)).toEqual({ outcome });
});

test('photos past the limit are dropped', async () => {
  const { uris } = await choose({ assets: [written('a'), written('b')] }, 1);
  expect(uris).toEqual([expect.stringMatching(/_a\.jpg$/)]);
  expect([...RNFS.disk].map(path => `file://${path}`)).toEqual(uris);
});

test('the picker fills the screen, and none opens until it has answered', async () => {
  const first = photoPicker.fromGallery(50);
  expect(await photoPicker.fromGallery(1)).toEqual({ outcome: 'cancelled' });
  expect(await photoPicker.fromCamera()).toEqual({ outcome: 'cancelled' });
  expect(launchCamera).not.toHaveBeenCalled();
  expect(launchImageLibrary).toHaveBeenCalledTimes(1);

  const [options, reply] = launchImageLibrary.mock.lastCall;
  expect(options.presentationStyle).toBe('fullScreen');
  reply({ assets: [written('a')] });
  expect((await first).outcome).toBe('picked');
  expect((await choose({ assets: [written('b')] })).outcome).toBe('picked');
});

if (Platform.OS === 'android') {
  test('full-size copies go, and photos that still wait to be kept stay', async () => {
    written('copy-of-a');
    const first = await choose({ assets: [written('a')] });
    written('copy-of-b');
    const second = await choose({ assets: [written('b')] });
    await files.keep(first.uris[0], 'owner/a');
    await files.keep(second.uris[0], 'owner/b');
    expect([...RNFS.disk]).toEqual([
      '/documents/almirah/owner/a',
      '/documents/almirah/owner/b',
    ]);
  });
}

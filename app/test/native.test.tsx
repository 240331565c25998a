import { Platform } from 'react-native';
import notifee from '@notifee/react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { notifications } from '../src/native/notifications';
import { photoPicker } from '../src/native/photoPicker';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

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

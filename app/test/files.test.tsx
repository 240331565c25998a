import { viewDocument } from '@react-native-documents/viewer';
import RNFS from 'react-native-fs';

import { files } from '../src/native/files';
import { sharing } from '../src/native/sharing';

jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(async () => null),
}));
jest.mock('react-native-share', () => ({ open: async () => {} }));

beforeEach(() => RNFS.disk.clear());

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

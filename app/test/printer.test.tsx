import { NativeModules } from 'react-native';
import RNFS from 'react-native-fs';

import { files } from '../src/native/files';
import { printer } from '../src/native/printer';

const { convert } = NativeModules.HtmlToPdf;
const failure = code => Object.assign(new Error(code), { code });

test('running out of time is told apart from other failures', async () => {
  convert.mockRejectedValueOnce(failure('PDF_WRITE_FAILED'));
  await expect(printer.writePdf('<p>', 'a.pdf')).rejects.toThrow('WRITE');
  convert.mockRejectedValueOnce(failure('PDF_CONVERSION_TIMEOUT'));
  expect(await printer.writePdf('<p>', 'a.pdf')).toBe('too long');
});

test('pages are printed one at a time, without the option that is unsafe on iOS', async () => {
  let printing = false;
  convert.mockImplementation(async options => {
    expect(options).not.toHaveProperty('shouldPrintBackgrounds');
    if (printing) throw failure('CONVERSION_IN_PROGRESS');
    printing = true;
    await new Promise(setImmediate);
    printing = false;
    RNFS.disk.add('/caches/printed.pdf');
    return { filePath: '/caches/printed.pdf' };
  });
  await Promise.all([
    printer.writePdf('<p>', 'owner/a.pdf'),
    printer.writePdf('<p>', 'owner/b.pdf'),
  ]);
  expect(await files.list('owner')).toEqual(['a.pdf', 'b.pdf']);
});

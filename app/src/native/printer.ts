import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import type { Printer } from '../services';

import { absolutePath, makeRoomFor } from './paths';

/**
 * A4, in points. iOS ignores the page's own margins, and its paper is grey by
 * default. Pages ask for their backgrounds in CSS, because the library's
 * `shouldPrintBackgrounds` touches WebKit off the main thread.
 */
const PAPER = { width: 595, height: 842, padding: 36, bgColor: '#FFFFFF' };

const print: Printer['writePdf'] = async (html, path) => {
  const pdf = await generatePDF({ html, ...PAPER }).catch(error => {
    if (error.code !== 'PDF_CONVERSION_TIMEOUT') throw error;
  });
  if (!pdf) return 'too long';
  return RNFS.moveFile(pdf.filePath, await makeRoomFor(absolutePath(path)));
};

/** The library has one web view, and a cancelled export goes on printing in it. */
let lastJob: Promise<unknown> = Promise.resolve();

export const printer: Printer = {
  writePdf(html, path) {
    const job = lastJob.then(() => print(html, path));
    lastJob = job.catch(() => null);
    return job;
  },
};

import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import type { Printer } from '../services';

import { absolutePath, makeRoomFor } from './paths';

const A4_POINTS = { width: 595, height: 842 };

export const printer: Printer = {
  async writePdf(html, path) {
    const { filePath } = await generatePDF({
      html,
      ...A4_POINTS,
      // iOS ignores the page's own margins, and its paper is grey by default.
      padding: 36,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    await RNFS.moveFile(filePath, await makeRoomFor(absolutePath(path)));
  },
};

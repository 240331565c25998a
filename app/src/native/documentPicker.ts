import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../services';

/** Null when cancelled. */
async function pickOne(type: string[]): Promise<DocumentPickerResponse | null> {
  try {
    return (await pick({ type }))[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
}

async function copyOf(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    // File providers label spreadsheets loosely, and the server names any other format.
    const file = await pickOne([types.allFiles]);
    if (!file) return null;
    const uri = await copyOf(file.uri, 'spreadsheet');
    return { uri, name: file.name ?? 'Spreadsheet', size: file.size };
  },

  async pickPdf(maxBytes) {
    const file = await pickOne([types.pdf]);
    if (!file) return null;
    if ((file.size ?? 0) > maxBytes) return 'too large';
    return { uri: await copyOf(file.uri, 'paper.pdf'), name: file.name ?? '' };
  },
};

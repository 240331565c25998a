import { Platform } from 'react-native';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../services';

const SPREADSHEET_TYPES = Platform.select({
  ios: ['public.delimited-values-text', 'public.plain-text'],
  // Some Android file providers label every CSV as an Excel file.
  default: ['text/*', 'application/csv', 'application/vnd.ms-excel'],
});

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, size }] = await pick({ type: SPREADSHEET_TYPES });
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'import.csv' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(copy.copyError);
      return { uri: copy.localUri, name: name ?? 'Spreadsheet', size };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return null;
      throw error;
    }
  },
};

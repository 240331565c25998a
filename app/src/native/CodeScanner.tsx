import type { ReactElement } from 'react';
import {
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { CodeScannerProps } from '../services';

import { ScannerCamera } from './ScannerCamera';

/** iOS reports UPC-A as EAN-13. */
const TYPES: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'itf-14',
  'code-39',
  'code-128',
  'data-matrix',
  'qr',
];

/** The iOS scanner, which is the system's own. Android's is beside it. */
export function CodeScanner({
  onCode,
  ...props
}: CodeScannerProps): ReactElement {
  const output = useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) onCode(code);
    },
  });
  return <ScannerCamera output={output} {...props} />;
}

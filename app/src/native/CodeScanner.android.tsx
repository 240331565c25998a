import type { ReactElement } from 'react';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeScannerProps } from '../services';

import { ScannerCamera } from './ScannerCamera';

const FORMATS: TargetBarcodeFormat[] = ['all-formats'];

export function CodeScanner({
  onCode,
  ...props
}: CodeScannerProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onCode(barcode.rawValue);
    },
    onError: () => props.onUnavailable('unavailable'),
  });
  return <ScannerCamera output={output} {...props} />;
}

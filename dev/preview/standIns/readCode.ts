import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export async function readCode(picture: Blob): Promise<string | undefined> {
  const [found] = await readBarcodes(picture, { maxNumberOfSymbols: 1 });
  return found?.text;
}

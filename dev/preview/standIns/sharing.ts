import type { NamedFile, Printer, Sharing } from '../../../app/src/services';

import { readFile, writeFile } from './files';

function saveAs(blob: Blob, download: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download,
  }).click();
}

async function saveFile({ path, name, mimeType }: NamedFile): Promise<void> {
  saveAs(new Blob([await readFile(path)], { type: mimeType }), name);
}

export const sharing: Sharing = {
  shareFile: saveFile,
  viewFile: saveFile,
  shareText: async text => saveAs(new Blob([text]), 'shared.txt'),
};

/** A page cannot print to a file, so the dev server does it with Chromium. */
export const printer: Printer = {
  async writePdf(html, path) {
    const response = await fetch('/dev/pdf', { method: 'POST', body: html });
    if (!response.ok) throw new Error(await response.text());
    await writeFile(path, await response.blob());
  },
};

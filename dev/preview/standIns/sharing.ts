import type { Printer, Sharing } from '../../../app/src/services';

import { readFile, writeFile } from './files';

function saveAs(blob: Blob, download: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download,
  }).click();
}

export const sharing: Sharing = {
  shareFile: async ({ path, name, mimeType }) =>
    saveAs(new Blob([await readFile(path)], { type: mimeType }), name),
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

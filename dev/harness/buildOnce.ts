import type { FullConfig } from '@playwright/test';

import { buildPreview, makeTempFolder, removeFolder } from './site';

export default async function buildOnce({
  metadata,
}: FullConfig): Promise<() => Promise<void>> {
  const folder = await makeTempFolder();
  await buildPreview(folder, metadata.build);
  process.env.PREVIEW_BUILD = folder;
  return () => removeFolder(folder);
}

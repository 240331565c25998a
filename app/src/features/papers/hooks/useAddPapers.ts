import { addPaper } from '@almirah/core/belongings/papers';
import {
  type Item,
  MAX_PAPERS,
  MAX_PDF_BYTES,
  type Paper,
  PDF_TOO_LARGE,
} from '@almirah/core/schemas';

import { type Action, useToast } from '../../../components';
import { useAccount, useAttempt } from '../../../hooks';
import { useServices } from '../../../services';
import { type Obstacle, usePhotoPicker } from '../../../shared/photo-picker';

interface AddingPapers {
  sources: Action[];
  keeping: boolean;
  obstacle: Obstacle | null;
}

export function useAddPapers(item: Item): AddingPapers {
  const account = useAccount();
  const attempt = useAttempt();
  const toast = useToast();
  const { documentPicker } = useServices();

  async function keep(
    uri: string,
    type: Paper['type'],
    fileName?: string,
  ): Promise<void> {
    const key = await account.pictures.keep(uri);
    const latest = account.records().tables.items[item.id] ?? item;
    await account.save([addPaper(latest, key, type, fileName)]);
  }

  // One by one, so that a photo that cannot be kept loses none before it.
  const { take, choose, keeping, obstacle } = usePhotoPicker(async uris => {
    for (const uri of uris) await keep(uri, 'photo');
  });

  async function choosePdf(): Promise<void> {
    const file = await documentPicker.pickPdf(MAX_PDF_BYTES);
    if (file === 'too large') toast(PDF_TOO_LARGE);
    else if (file) await keep(file.uri, 'pdf', file.name);
  }

  const sources: Action[] = [
    { label: 'Take photo', icon: 'camera-outline', onPress: take },
    {
      label: 'Choose from gallery',
      icon: 'image-multiple-outline',
      onPress: () => choose(MAX_PAPERS - item.papers.length),
    },
    {
      label: 'Choose a PDF',
      icon: 'file-pdf-box',
      onPress: () => attempt(choosePdf()),
    },
  ];
  return { sources, keeping, obstacle };
}

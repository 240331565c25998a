import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { removePaper } from '@almirah/core/belongings/papers';
import type { Item, Paper } from '@almirah/core/schemas';

import {
  type Action,
  IconTile,
  MoreMenu,
  Row,
  useToast,
} from '../../../components';
import { useAccount, useRequest, useSave } from '../../../hooks';
import { useServices } from '../../../services';
import { Thumbnail, THUMBNAIL_SIDE } from '../../../shared/pictures';

import { RenameSheet } from './RenameSheet';

interface Props {
  item: Item;
  paper: Paper;
}

const FORMATS = {
  photo: { label: 'Photo', extension: 'jpg', mimeType: 'image/jpeg' },
  pdf: { label: 'PDF', extension: 'pdf', mimeType: 'application/pdf' },
};

export function PaperRow({ item, paper }: Props): ReactElement {
  const navigation = useNavigation();
  const { pictures } = useAccount();
  const { sharing } = useServices();
  const save = useSave();
  const toast = useToast();
  const [renaming, setRenaming] = useState(false);
  const { key, name, type } = paper;
  const { label, extension, mimeType } = FORMATS[type];

  const handOver = useRequest(
    async (signal, how: 'viewFile' | 'shareFile') => {
      const path = await pictures.pathOf(key, 'full', signal);
      if (!signal.aborted)
        await sharing[how]({ path, name: `${name}.${extension}`, mimeType });
    },
    { onError: error => toast(error.message) },
  );

  function showPhoto(): void {
    const keys = item.papers.flatMap(each =>
      each.type === 'photo' ? each.key : [],
    );
    navigation.navigate('PhotoViewer', { keys, index: keys.indexOf(key) });
  }

  function remove(): void {
    const { changes, undo } = removePaper(item, paper);
    save(changes, { message: `${name} removed`, undo });
  }

  const actions: Action[] = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setRenaming(true),
    },
    {
      label: 'Share',
      icon: 'export-variant',
      onPress: () => handOver.run('shareFile'),
    },
    {
      label: 'Remove',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: remove,
    },
  ];

  return (
    <>
      <Row
        title={name}
        subtitle={handOver.busy ? 'Opening…' : label}
        leading={
          type === 'photo' ? (
            <Thumbnail pictureKey={key} />
          ) : (
            <IconTile
              icon="file-document-outline"
              hue="red"
              size={THUMBNAIL_SIDE}
            />
          )
        }
        chevron={false}
        accessory={
          <MoreMenu
            variant="plain"
            label={`Options for ${name}`}
            actions={actions}
          />
        }
        onPress={type === 'photo' ? showPhoto : () => handOver.run('viewFile')}
      />
      {renaming && (
        <RenameSheet
          item={item}
          paper={paper}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { MAX_PHOTOS } from '@almirah/core/schemas';

import {
  type Action,
  AddTile,
  Menu,
  PictureTile,
  Stack,
  Text,
} from '../../../../components';
import { useAccount } from '../../../../hooks';
import {
  ObstacleBanner,
  usePhotoPicker,
} from '../../../../shared/photo-picker';
import { StoredPicture } from '../../../../shared/pictures';
import { withInput } from '../../form/suggestions';
import type { ItemForm } from '../../form/useItemForm';

const TILE = { width: 80, height: 80 };

interface Props {
  form: ItemForm;
  /** Saving has to wait for photos that are still on their way into the form. */
  onAdding: (adding: boolean) => void;
}

export function PhotoTiles({ form, onAdding }: Props): ReactElement {
  const { pictures } = useAccount();
  const keys = form.values.photoKeys;
  const room = MAX_PHOTOS - keys.length;

  // One by one, so that a photo that cannot be kept loses none before it.
  const capture = usePhotoPicker(async uris => {
    for (const uri of uris) {
      const key = await pictures.keep(uri);
      form.update(values => {
        const photoKeys = [...values.photoKeys, key].slice(0, MAX_PHOTOS);
        return withInput(values, 'photoKeys', photoKeys, form.context);
      });
    }
  });

  async function add(capturing: Promise<unknown>): Promise<void> {
    onAdding(true);
    await capturing.finally(() => onAdding(false));
  }

  function actionsFor(key: string, index: number): Action[] {
    const others = keys.filter(other => other !== key);
    const moveTo = (to: number) => () =>
      form.set('photoKeys', [...others.slice(0, to), key, ...others.slice(to)]);
    const actions: (Action | false)[] = [
      index > 0 && {
        label: 'Make it the cover',
        icon: 'star-outline',
        onPress: moveTo(0),
      },
      index > 1 && {
        label: 'Move earlier',
        icon: 'arrow-left',
        onPress: moveTo(index - 1),
      },
      index < others.length && {
        label: 'Move later',
        icon: 'arrow-right',
        onPress: moveTo(index + 1),
      },
      {
        label: 'Remove photo',
        icon: 'trash-can-outline',
        destructive: true,
        onPress: () => form.set('photoKeys', others),
      },
    ];
    return actions.filter(action => action !== false);
  }

  const sources: Action[] = [
    {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () => add(capture.take()),
    },
    {
      label: 'Choose from gallery',
      icon: 'image-multiple-outline',
      onPress: () => add(capture.choose(room)),
    },
  ];

  return (
    <>
      <Stack row wrap gap="sm" align="center">
        {keys.map((key, index) => (
          <Menu key={key} actions={actionsFor(key, index)}>
            {open => (
              <PictureTile
                label={`Photo ${index + 1} of ${keys.length}`}
                width={TILE.width}
                onPress={open}
              >
                <StoredPicture pictureKey={key} />
              </PictureTile>
            )}
          </Menu>
        ))}
        {room > 0 && (
          <Menu actions={sources}>
            {open => (
              <AddTile
                label="Add photo"
                caption="Photo"
                busy={capture.keeping}
                style={TILE}
                onPress={open}
              />
            )}
          </Menu>
        )}
        {keys.length === 0 && (
          <Stack grow>
            <Text variant="footnote" tone="secondary">
              Up to {MAX_PHOTOS} photos: the thing itself, its label, any marks.
            </Text>
          </Stack>
        )}
      </Stack>
      {capture.obstacle && <ObstacleBanner {...capture.obstacle} />}
    </>
  );
}

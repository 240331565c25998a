import { type ReactElement, useState } from 'react';

import { traitsOf } from '@almirah/core/catalogue';

import {
  type Action,
  Chip,
  ChipRow,
  Menu,
  type Option,
  OptionPicker,
} from '../../../components';
import { garmentLabels } from '../../../shared/garments';
import { KindPicker } from '../../../shared/kinds';
import type { Wanted } from '../hooks/useWanted';

interface Props {
  wanted: Wanted;
  photoActions: Action[];
}

/** What the piece is taken to be. The verdict rests on these, so each can be put right. */
export function LabelChips({
  wanted: { piece, likeliest, say },
  photoActions,
}: Props): ReactElement {
  const [picking, setPicking] = useState<string | null>(null);
  const close = (): void => setPicking(null);
  const { kind } = traitsOf(piece);
  const labels = garmentLabels(piece).filter(
    ({ key, value }) =>
      key === 'colour' || key === 'pattern' || value === 'children',
  );
  const picked = labels.find(({ key }) => key === picking);
  return (
    <>
      <ChipRow label="What it is">
        <Chip
          dropdown
          tinted={!kind}
          label={kind?.name ?? 'Kind'}
          onPress={() => setPicking('kind')}
        />
        {labels.map(({ key, title, options, value }) => (
          <Chip
            key={key}
            dropdown
            tinted={key === 'colour' && !value}
            label={options.find(it => it.value === value)?.label ?? title}
            onPress={() => setPicking(key)}
          />
        ))}
        <Menu actions={photoActions}>
          {open => <Chip icon="camera-outline" label="Photo" onPress={open} />}
        </Menu>
      </ChipRow>
      {picking === 'kind' && (
        <KindPicker
          isGarment
          kind={kind}
          likeliest={likeliest}
          onPick={kindId => say({ kindId })}
          onClose={close}
        />
      )}
      {picked && (
        <OptionPicker
          visible
          title={picked.title}
          options={picked.options as Option[]}
          selected={picked.value ? [picked.value] : []}
          onPick={value => say({ clothing: { [picked.key]: value } })}
          onClose={close}
        />
      )}
    </>
  );
}

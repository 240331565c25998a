import { type ReactElement, useState } from 'react';

import { capitalise } from '@almirah/core/basics/text';
import { SWATCHES } from '@almirah/core/catalogue';
import {
  COLOURS,
  type Figure,
  FIGURE_BUILDS,
  FIGURE_SHAPES,
  FIGURE_SIZES,
  FIGURE_TONES,
  type FigureBuild,
  HAIR_COLOURS,
  HAIR_STYLES,
  type TryOnRequest,
} from '@almirah/core/schemas';
import {
  figureOf,
  HAIR_SWATCHES,
  TONE_SWATCHES,
} from '@almirah/core/wardrobe/fitting';

import {
  Card,
  SegmentedControl,
  Sheet,
  Stack,
  SwitchRow,
} from '../../../components';
import { useSave } from '../../../hooks';
import { MakingNotice, useMadePicture } from '../../../shared/made-pictures';

import { ColourChoices, WordChoices } from './Choices';
import { FigurePreview } from './FigurePreview';

interface Props {
  figure: Figure;
  /** What the figure wears while it is chosen. */
  look: TryOnRequest;
  onClose: () => void;
}

function named<T extends string>(
  values: readonly T[],
): { value: T; label: string }[] {
  return values.map(value => ({
    value,
    label: capitalise(value.replace('-', ' ')),
  }));
}

const SIZES = FIGURE_SIZES.map(value => ({
  value,
  label: value.toUpperCase(),
}));
const SCARF_COLOURS = named(COLOURS.filter(colour => colour !== 'multi'));

export function FigureSheet({ figure, look, onClose }: Props): ReactElement {
  const save = useSave();
  const [draft, setDraft] = useState(figure);
  const picture = useMadePicture({ ...look, ...draft });

  function field<Key extends keyof Figure>(
    key: Key,
  ): { value: Figure[Key]; onChange(value: Figure[Key]): void } {
    return {
      value: draft[key],
      onChange: value => setDraft({ ...draft, [key]: value }),
    };
  }

  /** Hair that was never chosen follows the build. */
  function setBuild(build: FigureBuild): void {
    const isUsual = draft.hair === figureOf({ build: draft.build }).hair;
    setDraft(
      figureOf({ ...draft, build, hair: isUsual ? undefined : draft.hair }),
    );
  }

  async function keep(): Promise<void> {
    if (await save([{ op: 'settings', fields: { figure: draft } }])) onClose();
  }

  return (
    <Sheet
      visible
      title="Your figure"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: keep }}
      header={<FigurePreview picture={picture} />}
    >
      <MakingNotice picture={picture} purpose="see your figure" />
      <Stack gap="xs">
        <SegmentedControl
          label="Build"
          options={named(FIGURE_BUILDS)}
          value={draft.build}
          onChange={setBuild}
        />
        <SegmentedControl label="Size" options={SIZES} {...field('size')} />
      </Stack>
      <Card label="Shape">
        <WordChoices
          label="Shape"
          options={named(FIGURE_SHAPES)}
          {...field('shape')}
        />
      </Card>
      <Card label="Skin">
        <ColourChoices
          label="Skin"
          options={named(FIGURE_TONES)}
          swatches={TONE_SWATCHES}
          {...field('tone')}
        />
      </Card>
      <Card label="Hair">
        <WordChoices
          label="Hair"
          options={named(HAIR_STYLES)}
          {...field('hair')}
        />
        {draft.hair === 'headscarf' ? (
          <ColourChoices
            label="Headscarf colour"
            options={SCARF_COLOURS}
            swatches={SWATCHES}
            {...field('scarfColour')}
          />
        ) : (
          <ColourChoices
            label="Hair colour"
            options={named(HAIR_COLOURS)}
            swatches={HAIR_SWATCHES}
            {...field('hairColour')}
          />
        )}
        <SwitchRow label="Beard" {...field('beard')} />
      </Card>
    </Sheet>
  );
}

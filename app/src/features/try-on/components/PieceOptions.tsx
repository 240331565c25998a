import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalise } from '@almirah/core/basics/text';
import { type Garment, MIN_PIECES } from '@almirah/core/schemas';
import { correctionsFor, tryOnPiece } from '@almirah/core/wardrobe/fitting';

import { BarButton, Text, TextTabs } from '../../../components';
import { BAR_TEXT_SCALE, space } from '../../../theme';
import type { Fitting } from '../hooks/useFitting';

import { WordChoices } from './Choices';
import { SwapStrip } from './SwapStrip';

interface Props {
  fitting: Fitting;
  piece: Garment;
  /** False for a flat lay, where a piece can only be swapped. */
  isWorn: boolean;
  onSelect: (itemId: string | undefined) => void;
}

const TRAITS = ['sleeves', 'length', 'fit'] as const;
type Tab = 'swap' | (typeof TRAITS)[number] | 'front';

const FRONTS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];
/** That of the swap strip, so that the figure keeps its size from tab to tab. */
const PANEL_HEIGHT = 76;

/** Swaps the selected piece, or corrects how it is worn. */
export function PieceOptions({
  fitting,
  piece,
  isWorn,
  onSelect,
}: Props): ReactElement {
  const [chosen, setChosen] = useState<Tab>('swap');
  const described = isWorn ? tryOnPiece(piece) : null;
  const corrections = described ? correctionsFor(described.type) : {};
  const open = described && fitting.isOpen(piece);
  const tabs: Tab[] = ['swap', ...TRAITS.filter(trait => corrections[trait])];
  if (open !== null) tabs.push('front');
  const tab = tabs.includes(chosen) ? chosen : 'swap';

  return (
    <>
      <View style={styles.heading}>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.name}
        >
          {piece.name}
        </Text>
        <BarButton
          label="Take off"
          disabled={fitting.pieces.length <= MIN_PIECES}
          onPress={() => fitting.takeOff(piece.id)}
        />
        <BarButton strong label="Done" onPress={() => onSelect(undefined)} />
      </View>
      {tabs.length > 1 && (
        <View style={styles.tabs}>
          <TextTabs
            label="What to change"
            options={tabs.map(value => ({ value, label: capitalise(value) }))}
            value={tab}
            onChange={setChosen}
          />
        </View>
      )}
      <View style={styles.panel}>
        {tab === 'swap' ? (
          <SwapStrip fitting={fitting} piece={piece} onSelect={onSelect} />
        ) : tab === 'front' ? (
          <WordChoices
            label="Front"
            options={FRONTS}
            value={open ? 'open' : 'closed'}
            onChange={front =>
              fitting.restyle(piece, { open: front === 'open' })
            }
          />
        ) : (
          <WordChoices
            label={capitalise(tab)}
            options={Object.entries(corrections[tab] ?? {}).map(
              ([value, label]) => ({ value, label }),
            )}
            value={described?.[tab]}
            onChange={value =>
              fitting.reshape(piece, {
                [tab]: value === piece.clothing[tab] ? null : value,
              })
            }
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  name: { flex: 1 },
  tabs: { paddingHorizontal: space.md, marginTop: -space.xs },
  panel: { minHeight: PANEL_HEIGHT, justifyContent: 'center' },
});

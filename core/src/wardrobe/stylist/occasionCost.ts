import type { Colour, Occasion } from '../../schemas';

import type { Conditions } from './conditions';
import { type Costs, totalOf } from './costs';
import { BUSINESS } from './occasion';
import {
  baresShoulders,
  hasEveningFabric,
  isDark,
  isIndoors,
  isLabelledCasual,
  isPlainCoat,
  type Profile,
} from './profile';

const DRAB: (Colour | null)[] = ['grey', 'beige', 'brown', 'olive'];

function isKnit({ is }: Profile): boolean {
  return Boolean(is.sweater) && !is.kimono;
}

/** What holds for work and a party alike. A label is the owner's word, or a photo's. */
const DRESSED_UP: Costs = [
  [2.5, isLabelledCasual],
  [
    -0.6,
    ({ piece, is, rail }) =>
      piece.clothing.formality === 'smart' && !is.blazer && rail !== 'outer',
  ],
  [0.8, isPlainCoat],
  [1, ({ is }) => is['canvas-shoes']],
  [1.5, it => isKnit(it) && it.isPatterned],
  [1.5, it => isKnit(it) && it.isPatterned && it.brightness > 0],
  [1.8, ({ is }) => is['cropped-trousers']],
  [1.5, ({ is, isPatterned }) => is['polo-shirt'] && isPatterned],
];

const COSTS: Record<Occasion, Costs> = {
  casual: [
    [0.7, ({ traits }) => !traits.wornTo.includes('casual')],
    [0.6, ({ traits }) => traits.formality === 'sporty'],
    [1, ({ is, traits }) => is.dress && traits.formality === 'smart'],
    [0.4, it => it.traits.formality === 'smart' && it.rail !== 'outer'],
    [0.5, ({ traits }) => traits.collar === 'shirt'],
    [0.7, ({ is }) => is.blazer],
    [1, ({ is }) => is['dress-shoes']],
    [2, ({ is }) => is['fur-coat']],
    [2, ({ is }) => is.heels && !is.wedges],
    [1, hasEveningFabric],
    [
      0.5,
      it =>
        it.is.dress &&
        it.traits.wornTo.includes('party') &&
        !it.isBold &&
        !isLabelledCasual(it),
    ],
    [-0.3, ({ is }) => is.jeans],
  ],
  work: [
    ...DRESSED_UP,
    [0.7, ({ traits }) => !traits.wornTo.includes('work')],
    [0.3, ({ traits }) => traits.formality !== 'smart'],
    [0.8, ({ is }) => is['t-shirt'] ?? is['denim-shirt'] ?? is['quarter-zip']],
    [0.7, ({ brightness }) => brightness === 1],
    [0.8, ({ brightness, rail }) => brightness === 1 && rail === 'bottom'],
    [0.3, it => it.isPatterned && it.traits.pattern !== 'striped'],
    [0.7, ({ isBold }) => isBold],
    [1.2, ({ isBold, rail }) => isBold && rail === 'bottom'],
    [0.6, ({ is }) => is['maxi-skirt']],
    [1.5, ({ is }) => is['fur-coat']],
    [0.4, baresShoulders],
    [1.5, it => hasEveningFabric(it) && it.traits.fabric !== 'silk'],
    [0.4, ({ is, traits }) => is.shirt && traits.colour === 'black'],
    [-0.9, ({ is }) => is.blazer],
    [-0.4, ({ is }) => is.suit],
  ],
  party: [
    ...DRESSED_UP,
    [0.7, ({ traits }) => !traits.wornTo.includes('party')],
    [0.7, isPlainCoat],
    [5, ({ traits }) => traits.dressiness[0] > BUSINESS && traits.layer],
    [1, ({ is }) => is['t-shirt'] ?? is['polo-shirt'] ?? is['denim-shirt']],
    [1.8, ({ is }) => is.sneakers],
    [0.9, it => isKnit(it) && !it.is.turtleneck],
    [0.3, ({ is }) => is.chinos ?? is['shirt-dress']],
    [1.2, ({ traits }) => traits.pattern === 'checked'],
    [0.7, ({ traits }) => traits.pattern === 'striped'],
    [0.4, it => isIndoors(it) && DRAB.includes(it.traits.colour)],
    [
      -0.5,
      ({ traits: { wornTo } }) =>
        wornTo.includes('party') && !wornTo.includes('work'),
    ],
    [-0.5, hasEveningFabric],
    [-0.3, it => isDark(it) && it.traits.colour !== 'brown'],
    [-1.3, ({ is }) => is.dress],
    [-0.6, ({ is }) => is['cocktail-dress']],
    [-0.5, ({ is }) => is.blazer ?? is.heels ?? is.blouse ?? is.jumpsuit],
  ],
  sport: [[0.6, ({ traits }) => traits.formality !== 'sporty']],
};

/** What a piece loses for doing for the occasion, but not being ideal. */
export function occasionCost(profile: Profile, conditions: Conditions): number {
  const { occasion } = conditions;
  const total = totalOf(COSTS[occasion ?? 'casual'], profile, conditions);
  const isChosen = occasion && profile.piece.clothing.occasions?.[occasion];
  return isChosen ? Math.min(0, total) : total;
}

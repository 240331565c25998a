import type { Weather } from '../../schemas';
import { PLACE } from '../pieces';

import type { Conditions } from './conditions';
import { type Costs, totalOf } from './costs';
import {
  baresFeet,
  baresShoulders,
  isDark,
  isMini,
  isSkirted,
  type Profile,
} from './profile';
import { isWinterCoat } from './weather';
import { FLIMSY } from './wholeLook';

function hasShortSleeves({ traits }: Profile): boolean {
  return traits.layer === 'base' && traits.sleeves === 'short';
}

function showsShins({ places, traits }: Profile): boolean {
  return (
    (places & PLACE.legs) > 0 &&
    traits.layer === 'base' &&
    traits.length !== 'ankle'
  );
}

function hasWhiteLegs({ rail, traits }: Profile): boolean {
  return (
    rail === 'bottom' && traits.colour === 'white' && traits.warmth !== 'warm'
  );
}

/** Trousers, skirts and dresses in prints and brights are mostly of thin cloth. */
function looksThin(profile: Profile): boolean {
  const { places, traits, isBold, brightness } = profile;
  return (
    (places & PLACE.legs) > 0 &&
    traits.warmth !== 'warm' &&
    (brightness === 1 || (isBold && !isDark(profile)))
  );
}

const isDayOff = ({ occasion }: Conditions): boolean => occasion === 'casual';

const COSTS: Record<Weather, Costs> = {
  cold: [
    [1, baresShoulders],
    [0.5, hasShortSleeves],
    [0.4, showsShins],
    [0.4, isMini],
    [1, baresFeet],
    [
      0.6,
      ({ is }, { occasion }) =>
        is.loafers ?? (is.heels && occasion !== 'party'),
    ],
    [2, hasWhiteLegs],
    [
      1,
      (it, { occasion }) =>
        looksThin(it) && (it.isBold || occasion !== 'party'),
    ],
    [2, it => it.rail === 'outer' && !isWinterCoat(it)],
    [1.5, it => it.rail === 'outer' && it.traits.clo < FLIMSY],
    [-0.7, (it, { occasion }) => it.isPullover && occasion !== 'party'],
    [-0.6, (it, day) => it.isPullover && isDayOff(day)],
  ],
  mild: [
    [0.35, baresShoulders],
    [0.2, hasShortSleeves],
    [0.15, showsShins],
    [0.4, isMini],
    [0.25, baresFeet],
    [0.7, ({ is, traits }) => is.coat && traits.season === 'winter'],
    [2.5, ({ is }) => is.shorts],
    [1.3, ({ is }) => is.sandals],
    [0.6, ({ is }) => is['cropped-trousers'] ?? is.wedges],
    [
      0.5,
      ({ traits: { season } }) => season === 'summer' || season === 'winter',
    ],
  ],
  hot: [
    [1, ({ traits }) => traits.sleeves === 'long' && traits.warmth !== 'light'],
    [0.6, it => it.traits.sleeves === 'long' && isDark(it)],
    [0.6, (it, day) => it.traits.sleeves === 'long' && isDayOff(day)],
    [0.7, ({ is, traits }) => traits.sleeves === 'long' && is.dress],
    [0.5, ({ traits }) => traits.sleeves === 'three-quarter'],
    [0.5, ({ traits }) => traits.season === 'autumn'],
    [0.5, ({ traits }) => traits.type === 'jeans'],
    [1, ({ is }) => is['dress-shoes'] ?? is.blazer],
    [
      0.7,
      ({ is, traits }, day) =>
        isDayOff(day) &&
        (is.trousers ?? is.leggings) &&
        traits.season !== 'summer',
    ],
    [-1.2, ({ is }, day) => is.shorts && isDayOff(day)],
    [
      -1.2,
      ({ is }, day) => is.sandals && day.occasion !== 'party' && !day.rain,
    ],
    [0.9, ({ is }) => is['flip-flops'] ?? is.slides],
  ],
};

const WHEN_WET: Costs = [
  [3, ({ rail, traits }) => rail === 'outer' && traits.rain !== 'proof'],
  [
    0.4,
    it => it.rail === 'shoes' && it.traits.rain !== 'proof' && !it.is.boots,
  ],
  [
    0.6,
    it =>
      it.traits.rain === 'poor' ||
      hasWhiteLegs(it) ||
      (isSkirted(it) && it.traits.length === 'ankle'),
  ],
];
const WHEN_DRY: Costs = [
  [1.3, ({ is }) => is['rain-boots'] ?? is['rain-jacket'] ?? is.raincoat],
];

/** What a piece loses for being wearable in this weather, but not ideal. */
export function weatherCost(profile: Profile, conditions: Conditions): number {
  const { weather, rain } = conditions;
  return (
    totalOf(rain ? WHEN_WET : WHEN_DRY, profile, conditions) +
    (weather ? totalOf(COSTS[weather], profile, conditions) : 0)
  );
}

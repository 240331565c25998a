import {
  goesOut,
  isA,
  type KindId,
  type Traits,
  traitsOf,
} from '../../catalogue';
import {
  type Fabric,
  type Formality,
  type GarmentType,
  type Occasion,
  OCCASIONS,
  type Season,
  type Weather,
  WEATHERS,
} from '../../schemas';
import { garmentTypeOf, type Piece } from '../pieces';

/** A condition that is left out rules nothing out. */
export interface Conditions {
  weather?: Weather;
  occasion?: Occasion;
}

type Fit = 'never' | 'fine' | 'ideal';

interface WeatherRule {
  never: GarmentType[];
  /** Wearable, but other types do the job better. */
  secondBest: GarmentType[];
  seasons: Season[];
  wrongSeason?: Season;
  isWrong(traits: Traits): boolean;
}

const FOR_FROST: KindId[] = [
  'snow-boots',
  'ski-jacket',
  'thermal-top',
  'beanie',
];

const WEATHER_RULES: Record<Weather, WeatherRule> = {
  cold: {
    never: ['tank', 'shorts', 'sandals', 'sunglasses', 'waistcoat'],
    secondBest: ['t-shirt', 'polo', 'blouse', 'cardigan', 'blazer', 'heels'],
    seasons: ['autumn', 'winter'],
    wrongSeason: 'summer',
    isWrong: ({ fabric }) => fabric === 'linen' || fabric === 'straw',
  },
  mild: {
    never: ['gloves'],
    secondBest: ['tank', 'shorts', 'sandals', 'coat', 'scarf', 'hat'],
    seasons: ['spring', 'autumn'],
    isWrong: ({ kind }) => FOR_FROST.some(id => isA(kind, id)),
  },
  hot: {
    never: [
      'sweater',
      'hoodie',
      'cardigan',
      'blazer',
      'jacket',
      'coat',
      'waistcoat',
      'boots',
      'scarf',
      'gloves',
    ],
    secondBest: ['long-sleeve', 'jeans', 'leggings'],
    seasons: ['spring', 'summer'],
    wrongSeason: 'winter',
    isWrong: ({ warmth }) => warmth === 'warm',
  },
};

interface OccasionRule {
  formalities: Record<Formality, Fit>;
  never: GarmentType[];
  /** These need a formality that is ideal, as smart shorts have for a party. */
  onlyIfIdeal: GarmentType[];
  /** Ideal whenever they are allowed at all, as any dress is for a party. */
  favoured: GarmentType[];
  isWrong?(traits: Traits): boolean;
}

/** Below this dressiness, as ripped jeans are, a piece is for days off. */
const SMART_CASUAL = 3;
const NOT_FOR_SPORT: (Fabric | null)[] = ['leather', 'suede', 'linen', 'lace'];

const OCCASION_RULES: Record<Occasion, OccasionRule> = {
  casual: {
    formalities: {
      sporty: 'fine',
      casual: 'ideal',
      smart: 'fine',
      formal: 'never',
    },
    never: [],
    onlyIfIdeal: [],
    favoured: ['coat'],
  },
  work: {
    formalities: {
      sporty: 'never',
      casual: 'fine',
      smart: 'ideal',
      formal: 'fine',
    },
    never: ['hoodie', 'shorts', 'leggings', 'sunglasses'],
    onlyIfIdeal: ['tank', 'sandals', 'hat'],
    favoured: ['sweater', 'cardigan', 'skirt', 'dress', 'bag', 'belt', 'watch'],
    isWrong: ({ dressiness, formality, wornTo }) =>
      dressiness[1] < SMART_CASUAL ||
      (formality === 'formal' && !wornTo.includes('work')),
  },
  party: {
    formalities: {
      sporty: 'never',
      casual: 'fine',
      smart: 'ideal',
      formal: 'ideal',
    },
    never: ['hoodie', 'sunglasses'],
    onlyIfIdeal: ['shorts', 'leggings', 'hat'],
    favoured: ['skirt', 'dress', 'jumpsuit', 'jewellery', 'watch'],
    isWrong: ({ dressiness, type, wornTo }) =>
      dressiness[1] < SMART_CASUAL ||
      (type === 'bag' && !wornTo.includes('party')),
  },
  sport: {
    formalities: {
      sporty: 'ideal',
      casual: 'fine',
      smart: 'never',
      formal: 'never',
    },
    never: [
      'shirt',
      'blouse',
      'cardigan',
      'blazer',
      'jeans',
      'heels',
      'belt',
      'jewellery',
    ],
    onlyIfIdeal: [
      'sweater',
      'coat',
      'trousers',
      'skirt',
      'dress',
      'jumpsuit',
      'boots',
      'sandals',
      'shoes',
      'bag',
      'scarf',
      'watch',
    ],
    favoured: ['hoodie'],
    isWrong: ({ dressiness, fabric }) =>
      dressiness[0] > 0 || NOT_FOR_SPORT.includes(fabric),
  },
};

function weatherFit(piece: Piece, type: GarmentType, weather: Weather): Fit {
  const rule = WEATHER_RULES[weather];
  const traits = traitsOf(piece);
  const { season } = traits;
  if (
    rule.never.includes(type) ||
    season === rule.wrongSeason ||
    rule.isWrong(traits)
  ) {
    return 'never';
  }
  const inSeason = season === 'all' || rule.seasons.includes(season);
  return inSeason && !rule.secondBest.includes(type) ? 'ideal' : 'fine';
}

function occasionFit(piece: Piece, type: GarmentType, occasion: Occasion): Fit {
  const rule = OCCASION_RULES[occasion];
  const traits = traitsOf(piece);
  if (rule.never.includes(type) || rule.isWrong?.(traits)) return 'never';
  const fit = rule.formalities[traits.formality];
  return rule.onlyIfIdeal.includes(type) && fit !== 'ideal' ? 'never' : fit;
}

/** Looks are composed slot by slot, which cannot place a suit or a tie. */
function canBeSuggested(traits: Traits): boolean {
  const isSuit = traits.twoPiece && traits.layer !== 'base';
  return goesOut(traits) && !isSuit && traits.type !== 'tie';
}

export function fitOf(
  piece: Piece,
  { weather, occasion }: Conditions,
): Record<keyof Conditions, Fit> {
  const type = garmentTypeOf(piece);
  if (!type || !canBeSuggested(traitsOf(piece)))
    return { weather: 'never', occasion: 'never' };
  return {
    weather: weather ? weatherFit(piece, type, weather) : 'ideal',
    occasion: occasion ? occasionFit(piece, type, occasion) : 'ideal',
  };
}

export function suits(piece: Piece, conditions: Conditions): boolean {
  const fit = fitOf(piece, conditions);
  return fit.weather !== 'never' && fit.occasion !== 'never';
}

/** The preferred conditions, changed only where the pieces do not suit them. */
export function conditionsFor(
  pieces: readonly Piece[],
  preferred: Required<Conditions>,
): Required<Conditions> {
  const allSuit = (conditions: Conditions): boolean =>
    pieces.every(piece => suits(piece, conditions));
  const weathers: Weather[] = [preferred.weather, 'mild', ...WEATHERS];
  const occasions = [preferred.occasion, ...OCCASIONS];
  return {
    weather:
      weathers.find(weather => allSuit({ weather })) ?? preferred.weather,
    occasion:
      occasions.find(occasion => allSuit({ occasion })) ?? preferred.occasion,
  };
}

/** 1 for a piece that looks like winter, -1 for summer, and 0 for most. */
export function warmthOf(piece: Piece): number {
  if (!suits(piece, { weather: 'cold' })) return -1;
  const { season, type, warmth } = traitsOf(piece);
  return season === 'winter' || type === 'coat' || warmth === 'warm' ? 1 : 0;
}

import {
  type Formality,
  type GarmentType,
  type Occasion,
  OCCASIONS,
  type Season,
  type Weather,
  WEATHERS,
} from '../../schemas';
import { garmentTypeOf, oncePerPiece, type Piece } from '../pieces';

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
  wrongWords: RegExp;
}

const WEATHER_RULES: Record<Weather, WeatherRule> = {
  cold: {
    never: ['tank', 'shorts', 'sandals', 'sunglasses'],
    secondBest: ['t-shirt', 'polo', 'blouse', 'cardigan', 'blazer', 'heels'],
    seasons: ['autumn', 'winter'],
    wrongSeason: 'summer',
    wrongWords: /\b(linen|straw|beach|sun|sundress|summer|seersucker)\b/i,
  },
  mild: {
    never: [],
    secondBest: ['tank', 'shorts', 'sandals', 'coat', 'scarf', 'hat'],
    seasons: ['spring', 'autumn'],
    wrongWords: /\b(snow|ski|thermal|beanie)\b/i,
  },
  hot: {
    never: [
      'sweater',
      'hoodie',
      'cardigan',
      'blazer',
      'jacket',
      'coat',
      'boots',
      'scarf',
    ],
    secondBest: ['long-sleeve', 'jeans', 'leggings'],
    seasons: ['spring', 'summer'],
    wrongSeason: 'winter',
    wrongWords:
      /\b(wool|wooll?en|cashmere|merino|mohair|fleece|fur|shearling|thermal|tweed|flannel|corduroy|velvet|beanie|sweater|turtleneck|winter|snow|ski)\b/i,
  },
};

interface OccasionRule {
  formalities: Record<Formality, Fit>;
  never: GarmentType[];
  /** These need a formality that is ideal, as smart shorts have for a party. */
  onlyIfIdeal: GarmentType[];
  /** Ideal whenever they are allowed at all, as any dress is for a party. */
  favoured: GarmentType[];
}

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
  },
};

const EVENING_WORDS =
  /\b(gown|tuxedo|evening|cocktail|prom|bridal|wedding|sequin(s|n?ed)?|glitter)\b/i;
const SPORTY_WORDS =
  /\b(sports?|running|gym|yoga|track|training|athletic|workout|joggers?|sweatpants|hiking|cycling|tennis|windbreaker|fleece)\b/i;
const SMART_WORDS =
  /\b(tailored|suit|silk|satin|velvet|pencil|office|oxford|cashmere|merino|pleated|trench|chelsea|clutch)\b/i;
const RELAXED_WORDS =
  /\b(denim|flannel|cargo|ripped|distressed|canvas|beach|puffer|parka|slippers)\b/i;

const WRONG_WORDS: Partial<Record<Occasion, RegExp>> = {
  work: new RegExp(
    `${EVENING_WORDS.source}|\\b(ripped|beach|slippers)\\b`,
    'i',
  ),
  party: /\b(backpack|rucksack|tote|flannel|cargo|slippers)\b/i,
  sport:
    /\b(denim|jean|biker|leather|suede|linen|chino|corduroy|straw|lace)\b/i,
};

const USUAL_FORMALITY: Partial<Record<GarmentType, Formality>> = {
  leggings: 'sporty',
  shirt: 'smart',
  blouse: 'smart',
  blazer: 'smart',
  coat: 'smart',
  trousers: 'smart',
  heels: 'smart',
  shoes: 'smart',
};

/** The owner's word, or else what the name and the type imply. */
export const formalityOf = oncePerPiece((piece): Formality => {
  if (piece.clothing.formality) return piece.clothing.formality;
  if (SPORTY_WORDS.test(piece.name)) return 'sporty';
  if (EVENING_WORDS.test(piece.name)) return 'formal';
  if (RELAXED_WORDS.test(piece.name)) return 'casual';
  if (SMART_WORDS.test(piece.name)) return 'smart';
  const type = garmentTypeOf(piece);
  return (type && USUAL_FORMALITY[type]) ?? 'casual';
});

function weatherFit(piece: Piece, type: GarmentType, weather: Weather): Fit {
  const rule = WEATHER_RULES[weather];
  const season = piece.clothing.season ?? 'all';
  if (
    rule.never.includes(type) ||
    season === rule.wrongSeason ||
    rule.wrongWords.test(piece.name)
  ) {
    return 'never';
  }
  const inSeason = season === 'all' || rule.seasons.includes(season);
  return inSeason && !rule.secondBest.includes(type) ? 'ideal' : 'fine';
}

function occasionFit(piece: Piece, type: GarmentType, occasion: Occasion): Fit {
  const rule = OCCASION_RULES[occasion];
  if (rule.never.includes(type)) return 'never';
  const fit = rule.formalities[formalityOf(piece)];
  const isDoubtful =
    rule.onlyIfIdeal.includes(type) || WRONG_WORDS[occasion]?.test(piece.name);
  return isDoubtful && fit !== 'ideal' ? 'never' : fit;
}

export function fitOf(
  piece: Piece,
  { weather, occasion }: Conditions,
): Record<keyof Conditions, Fit> {
  const type = garmentTypeOf(piece);
  if (!type) return { weather: 'never', occasion: 'never' };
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
  const isWintry =
    piece.clothing.season === 'winter' ||
    garmentTypeOf(piece) === 'coat' ||
    WEATHER_RULES.hot.wrongWords.test(piece.name);
  return isWintry ? 1 : 0;
}

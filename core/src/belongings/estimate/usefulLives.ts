import type { CategoryKind, GarmentType } from '../../schemas';

/**
 * Years of useful life. Where sources differ, the figure lies between them.
 *
 * NJC: Canada's National Joint Council depreciation table.
 * ATO: the Australian Taxation Office's effective lives.
 * NAHB: the US National Association of Home Builders' 2007 study.
 * DLI: the Drycleaning and Laundry Institute's Fair Claims Guide.
 * BEA: the US Bureau of Economic Analysis's service lives.
 */
export interface Life {
  /** Completes "… last about 5 years". */
  of: string;
  years: number;
  /** The share of its cost that it keeps for as long as it works. */
  floor?: number;
}

interface NamedLife extends Life {
  kind: CategoryKind;
  words: RegExp;
}

function lives(
  kind: CategoryKind,
  rows: [of: string, years: number, words: string, floor?: number][],
): NamedLife[] {
  return rows.map(([of, years, words, floor]) => ({
    kind,
    of,
    years,
    floor,
    words: new RegExp(`\\b(${words})s?\\b`),
  }));
}

/** The first match wins, so the more particular name comes first. */
export const NAMED_LIVES: NamedLife[] = [
  // ATO. The floor for televisions is the US military claims guide's.
  ...lives('electronics', [
    ['laptops', 3, 'laptop|macbook|thinkpad|chromebook'],
    ['computers', 4, 'computer|desktop|pc|imac|tablet|ipad'],
    ['televisions', 9, 'television|tv|home theatre', 0.25],
    ['disc players', 5, '(dvd|blu ray) player'],
    ['radios and hi-fis', 10, 'radio|stereo|hi fi|amplifier|turntable'],
  ]),
  // NAHB and ATO. Air conditioners are from the US military claims guide.
  ...lives('appliances', [
    ['microwaves', 9, 'microwave'],
    ['cookers', 15, 'gas range|stove|oven'],
    ['fridges', 13, 'fridge|refrigerator|freezer'],
    ['dishwashers', 9, 'dishwasher'],
    ['washing machines', 7, 'washing machine|washer'],
    ['tumble dryers', 10, '(tumble|clothes) dryer'],
    ['vacuum cleaners', 10, 'vacuum|hoover'],
    ['heaters', 10, 'heater'],
    ['air conditioners', 12, 'air conditioner', 0.25],
  ]),
  // ATO.
  ...lives('tools', [['lawn mowers', 7, 'mower|lawnmower']]),
  ...lives('sports', [
    ['exercise machines', 5, 'treadmill|exercise bike|rowing machine'],
    ['weights', 10, 'dumbbell|barbell|kettlebell|weight'],
  ]),
  // NJC and DLI. Curtains are from the ATO.
  ...lives('household', [
    ['bath mats and shower curtains', 3, 'bath mat|shower curtain'],
    ['curtains', 6, 'curtain'],
    ['oriental rugs', 25, '(oriental|persian) (rug|carpet)'],
    ['rugs', 10, 'rug|carpet'],
    ['blankets', 15, 'blanket'],
    ['duvets', 10, 'duvet|comforter|quilt'],
    ['bedspreads', 6, 'bedspread'],
    ['sheets and towels', 4, 'sheet|towel|pillowcase'],
    ['glasses', 5, 'glassware|(wine|drinking) glasse'],
    ['dishes', 10, 'crockery|dishe|plate|dinner set'],
    ['grandfather clocks', 33, 'grandfather clock'],
    ['clocks', 20, 'clock'],
  ]),
  // NJC.
  ...lives('clothing', [['leather jackets', 10, 'leather (\\w+ )?jacket']]),
];

/**
 * NJC, ATO and BEA. Books never fall below the NJC's share for paperbacks. The
 * ATO's five years for tools assume daily trade use, so they are left out.
 */
export const LIFE_OF_KIND: Partial<Record<CategoryKind, Life>> = {
  appliances: { of: 'appliances', years: 10 },
  furniture: { of: 'pieces of furniture', years: 13 },
  household: { of: 'household things', years: 10 },
  clothing: { of: 'clothes and shoes', years: 3 },
  books: { of: 'books', years: 25, floor: 0.5 },
};

/** NJC. Every other garment takes the life of clothing in general. */
export const LIFE_OF_GARMENT: Partial<Record<GarmentType, Life>> = {
  coat: { of: 'coats', years: 5 },
  jacket: { of: 'jackets', years: 5 },
  blazer: { of: 'blazers', years: 5 },
  trousers: { of: 'trousers', years: 5 },
  sweater: { of: 'sweaters', years: 5 },
  cardigan: { of: 'cardigans', years: 5 },
  dress: { of: 'dresses', years: 5 },
  hat: { of: 'hats', years: 5 },
};

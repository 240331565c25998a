import type { CategoryKind, GarmentType } from '../../schemas';

interface Care {
  maintenance: string;
  storage: string;
  resale: string;
}

const GENERAL: Care = {
  maintenance: 'Clean it and look it over once a year, while faults are small.',
  storage: 'Keep it clean and dry, in a labelled box off the floor.',
  resale: 'Clean it, photograph it in daylight and show any flaws.',
};

const PRECIOUS: Care = {
  maintenance: 'Have clasps, settings, seals and stitching checked every year.',
  storage: 'Keep it in its own box or dust bag, away from damp and sunlight.',
  resale: 'The box, papers and receipt prove it is genuine and lift the price.',
};

const BY_KIND: Record<CategoryKind, Care> = {
  electronics: {
    maintenance: 'Keep vents and ports free of dust, and install its updates.',
    storage: 'Store it cool and dry, with any battery about half charged.',
    resale: 'Sign out, erase it, and include the cables and the box.',
  },
  furniture: {
    maintenance: 'Tighten its fittings yearly and wipe up spills at once.',
    storage:
      'Keep it from sun and radiators. Cover it with cloth, not plastic.',
    resale: 'Give its measurements and list it locally, for collection.',
  },
  clothing: {
    maintenance: 'Wash it cool and inside out, and dry it in the air.',
    storage: 'Put it away clean and fully dry, with room to breathe.',
    resale: 'List it as its season starts, with the size and fabric label.',
  },
  appliances: {
    maintenance: 'Clean filters and seals, and descale whatever heats water.',
    storage: 'Unplug it, empty it and let it dry before you put it away.',
    resale: 'Clean it, give its model and age, and show it working.',
  },
  tools: {
    maintenance: 'Clean it after use, keep edges sharp and oil bare metal.',
    storage: 'Keep it dry, and bring any batteries in from the frost.',
    resale: 'It sells best complete, with its case and accessories.',
  },
  sports: {
    maintenance:
      'Check moving parts, straps and fastenings before each season.',
    storage: 'Put it away clean and dry, and out of the sun.',
    resale: 'List it just before its season starts, and give the size.',
  },
  books: {
    maintenance: 'Dust it now and then, and never mend paper with sticky tape.',
    storage: 'Shelve it upright, away from sunlight and outside walls.',
    resale: 'Look up its barcode for a price. Sets sell better than singles.',
  },
  collectibles: {
    maintenance: 'Dust it gently. Polishing or restoring can lower its value.',
    storage: 'Keep it at a steady temperature, in acid-free packing.',
    resale: 'Go by prices that others have sold for, and keep the packaging.',
  },
  keepsakes: {
    ...GENERAL,
    maintenance:
      'Handle it with clean, dry hands, and dust it with a soft brush.',
    storage: 'Use an acid-free box in a lived-in room, not a loft or cellar.',
  },
  luxury: PRECIOUS,
  household: GENERAL,
  other: GENERAL,
};

const KNITWEAR: Care = {
  ...BY_KIND.clothing,
  maintenance: 'Air it between wears, wash it cool and dry it flat.',
  storage:
    'Fold it, as hangers stretch knits, and store it clean against moths.',
};

const OUTERWEAR: Care = {
  ...BY_KIND.clothing,
  maintenance: 'Brush and air it, and clean it by its label once a season.',
  storage: 'Hang it on a broad hanger with its pockets empty.',
};

const FOOTWEAR: Care = {
  maintenance: 'Brush off dirt, dry them away from heat, and mend soles early.',
  storage: 'Stuff the toes with paper so that they keep their shape.',
  resale: 'Clean them, give the size and photograph the soles.',
};

const ACCESSORY: Care = {
  ...GENERAL,
  maintenance: 'Wipe or brush off marks while they are fresh.',
  storage: 'Keep it in a dust bag or case, where nothing can crush it.',
};

const BY_GARMENT: Partial<Record<GarmentType, Care>> = {
  sweater: KNITWEAR,
  cardigan: KNITWEAR,
  blazer: OUTERWEAR,
  jacket: OUTERWEAR,
  coat: OUTERWEAR,
  sneakers: FOOTWEAR,
  boots: FOOTWEAR,
  sandals: FOOTWEAR,
  heels: FOOTWEAR,
  shoes: FOOTWEAR,
  bag: ACCESSORY,
  hat: ACCESSORY,
  belt: ACCESSORY,
  sunglasses: ACCESSORY,
  jewellery: PRECIOUS,
  watch: PRECIOUS,
};

export function careOf(kind: CategoryKind, type?: GarmentType | null): Care {
  return (type && BY_GARMENT[type]) || BY_KIND[kind];
}

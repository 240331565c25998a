import type { Rows } from '../row';

export const OTHER = {
  vehicle: {
    group: true,
    category: 'other',
    life: 14,
    floor: 10,
    logsUse: false,
    usd: [3000, 12_000, 40_000],
    resale: 'vehicle',
    care: 'engine',
  },
  car: {
    is: 'vehicle',
    words: 'automobile',
    includes: 'SUV, hatchback, sedan, pickup truck, minivan',
    hints: 'van, truck',
    usd: [23_000, 38_000, 70_000],
  },
  motorcycle: {
    is: 'vehicle',
    words: 'motorbike, motor bike',
    includes: 'moped, motor scooter, dirt bike, quad bike',
    lines: 'Vespa, Harley-Davidson, Ducati',
    logsUse: true,
    usd: [4000, 10_000, 22_000],
  },
  caravan: {
    is: 'vehicle',
    words: 'travel trailer, camper',
    includes: 'campervan, camper van, motorhome, RV',
    life: 18,
    logsUse: true,
    usd: [15_000, 32_000, 90_000],
    care: 'towed',
  },
  boat: {
    is: 'vehicle',
    includes: 'sailboat, yacht, jet ski',
    life: 20,
    logsUse: true,
    usd: [4000, 25_000, 90_000],
  },
  trailer: {
    is: 'vehicle',
    logsUse: true,
    usd: [600, 1800, 5000],
    care: 'towed',
  },
  'car-accessory': {
    includes:
      'roof box, roof rack, roof bars, tow bar, snow chains, car mats, tyre, tire',
    category: 'other',
    life: 10,
    floor: 10,
    logsUse: true,
    usd: [40, 200, 700],
    resale: 'sports-gear',
    care: 'general',
  },

  accessory: {
    group: true,
    hints: 'accessory',
    category: 'other',
    life: 6,
    floor: 10,
    logsUse: false,
    usd: [8, 25, 90],
    resale: 'houseware',
    care: 'general',
  },
  case: {
    is: 'accessory',
    group: true,
    noun: 'case or cover',
    plural: 'cases and covers',
    includes:
      'case, cover, protector, slipcover, dust bag, mouse mat, mouse pad, desk mat, chair mat, chair pad, rug pad',
  },
  stand: {
    is: 'accessory',
    group: true,
    noun: 'stand or holder',
    plural: 'stands and holders',
    includes:
      'stand, holder, mount, rack, bracket, riser, hook, monitor arm, curtain rod, curtain pole, curtain rail',
    life: 10,
    usd: [12, 35, 130],
  },
  'spare-part': {
    is: 'accessory',
    group: true,
    words: 'spares',
    includes:
      'attachment, filter, refill, cartridge, toner, ink, lid, blade, wheel, knob, padlock, cable tie, zip tie, watch strap, watch band, table leg, water pump, sump pump, pond pump, vacuum bag, cleaner, descaler, polish, detergent',
    hints: 'part, lock, key, manual',
  },
} as const satisfies Rows;

import type { Rows } from '../../row';

export const OUTDOORS = {
  barbecue: {
    is: 'household-item',
    words: 'BBQ, barbeque, grill',
    includes: 'smoker, pizza oven',
    lines: 'Weber, Traeger, Big Green Egg, Ooni',
    life: 8,
    logsUse: true,
    usd: [70, 350, 1300],
    resale: 'appliance',
    care: 'outdoor',
  },
  'fire-pit': {
    is: 'household-item',
    words: 'firepit',
    includes: 'chiminea, patio heater',
    life: 7,
    logsUse: true,
    usd: [60, 200, 600],
    care: 'outdoor',
  },
  'hot-tub': {
    is: 'household-item',
    words: 'jacuzzi',
    includes: 'sauna, swimming pool',
    logsUse: true,
    usd: [500, 6000, 14_000],
    resale: 'appliance',
    care: 'outdoor',
  },
  'garden-ornament': {
    is: 'decoration',
    includes:
      'gnome, bird bath, bird feeder, bird table, birdhouse, sundial, water feature',
    care: 'outdoor',
  },
} as const satisfies Rows;

import type {
  Colour,
  GarmentType,
  Occasion,
  Pattern,
  Season,
} from '@almirah/core/schemas';

type Line = [
  name: string,
  type: GarmentType,
  colour: Colour,
  price: number,
  season?: Season,
  pattern?: Pattern,
];

export const GARMENTS: Line[] = [
  ['Breton T-shirt', 't-shirt', 'navy', 35, 'all', 'striped'],
  ['Burgundy skirt', 'skirt', 'burgundy', 70],
  ['Biker jacket', 'jacket', 'black', 260],
  ['Straight jeans', 'jeans', 'blue', 90],
  ['Mustard jacket', 'jacket', 'yellow', 120],
  ['Green floral dress', 'dress', 'green', 95, 'summer', 'floral'],
  ['Pink silk blouse', 'blouse', 'pink', 85],
  ['White sneakers', 'sneakers', 'white', 95],
  ['Cream wool sweater', 'sweater', 'cream', 110, 'winter'],
  ['Camel coat', 'coat', 'beige', 290, 'winter'],
  ['White Oxford shirt', 'shirt', 'white', 60],
  ['Leather tote', 'bag', 'brown', 180],
  ['Navy blazer', 'blazer', 'navy', 190],
  ['Chelsea boots', 'boots', 'brown', 170],
  ['Flannel shirt', 'shirt', 'red', 55, 'autumn', 'checked'],
  ['Beige chinos', 'trousers', 'beige', 65],
  ['Little black dress', 'dress', 'black', 140],
  ['Grey hoodie', 'hoodie', 'grey', 60],
  ['White T-shirt', 't-shirt', 'white', 20],
  ['Black tailored trousers', 'trousers', 'black', 110],
  ['Olive cardigan', 'cardigan', 'olive', 80],
  ['Black heels', 'heels', 'black', 120],
  ['Blue linen shirt', 'shirt', 'blue', 65, 'summer'],
  ['Dotted navy skirt', 'skirt', 'navy', 58, 'all', 'dotted'],
  ['Tan sandals', 'sandals', 'brown', 60, 'summer'],
  ['Green polo', 'polo', 'green', 45],
  ['Black jeans', 'jeans', 'black', 85],
  ['Linen shorts', 'shorts', 'cream', 40, 'summer'],
  ['Teal running tank', 'tank', 'teal', 28],
  ['Black leggings', 'leggings', 'black', 45],
  ['Running shoes', 'sneakers', 'grey', 130],
  ['Black loafers', 'shoes', 'black', 140],
  ['Rust sweater', 'sweater', 'orange', 75, 'autumn'],
  ['Black long-sleeve top', 'long-sleeve', 'black', 30],
  ['Checked scarf', 'scarf', 'burgundy', 45, 'winter', 'checked'],
  ['Straw hat', 'hat', 'beige', 35, 'summer'],
  ['Gold necklace', 'jewellery', 'gold', 150],
  ['Sunglasses', 'sunglasses', 'black', 90, 'summer'],
  ['Olive jumpsuit', 'jumpsuit', 'olive', 105],
  ['Purple floral blouse', 'blouse', 'purple', 68, 'spring', 'floral'],
];

export const IN_LAUNDRY = ['Beige chinos', 'Green polo'];

export const OUTFITS: [name: string, occasion: Occasion, pieces: string[]][] = [
  [
    'Weekend stripes',
    'casual',
    ['Breton T-shirt', 'Burgundy skirt', 'Biker jacket', 'White sneakers'],
  ],
  [
    'Monday meeting',
    'work',
    [
      'White Oxford shirt',
      'Black tailored trousers',
      'Navy blazer',
      'Black loafers',
      'Leather tote',
    ],
  ],
  [
    'First frost',
    'casual',
    [
      'White Oxford shirt',
      'Cream wool sweater',
      'Straight jeans',
      'Camel coat',
      'Chelsea boots',
      'Checked scarf',
    ],
  ],
  [
    'Dinner out',
    'party',
    ['Little black dress', 'Black heels', 'Gold necklace'],
  ],
  [
    'Market morning',
    'casual',
    ['White T-shirt', 'Straight jeans', 'Mustard jacket', 'White sneakers'],
  ],
  ['Garden lunch', 'party', ['Green floral dress', 'Tan sandals', 'Straw hat']],
  [
    'Park run',
    'sport',
    ['Teal running tank', 'Black leggings', 'Running shoes'],
  ],
  [
    'Soft office',
    'work',
    [
      'Pink silk blouse',
      'Olive cardigan',
      'Dotted navy skirt',
      'Black loafers',
    ],
  ],
  [
    'Bonfire night',
    'casual',
    ['White T-shirt', 'Flannel shirt', 'Black jeans', 'Chelsea boots'],
  ],
  ['Easy Friday', 'work', ['Rust sweater', 'Beige chinos', 'White sneakers']],
];

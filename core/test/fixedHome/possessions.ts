import { photo, type Things } from './line';

export const POSSESSIONS: Things = {
  household: [
    [
      'Blue suitcase',
      'Attic',
      240,
      '2022-06-30',
      { brand: 'Samsonite', status: 'stored' },
    ],
    [
      'Christmas decorations',
      'Attic',
      85,
      '2019-12-01',
      { status: 'stored', place: 'Green crate' },
    ],
    [
      'Wine glasses',
      'Kitchen',
      96,
      '2026-12-12',
      { quantity: 8, place: 'Corner cupboard' },
    ],
    ['Cast-iron pan', 'Kitchen', 75, '2026-02-14'],
    [
      'Floor lamp',
      'Living room',
      110,
      '2027-01-03',
      { brand: 'IKEA', condition: 'new' },
    ],
    ['Wool rug', 'Living room', 400, '2025-10-05', { currency: 'EUR' }],
    ['Picnic basket', 'Garage', 40, '2020-07-04', { used: [2, 500, 30] }],
    ['Hall mirror', 'Hall', null, null],
  ],
  sports: [
    [
      'Road bike',
      'Garage',
      1250,
      '2023-03-25',
      {
        brand: 'Trek',
        serial: 'WTU231C0457',
        maintenanceNote: 'Tyre pressure 90 psi. Oil the chain monthly.',
        used: [30, 12, 8],
        ...photo,
      },
    ],
    [
      'Tent',
      'Garage',
      310,
      '2024-06-15',
      { lentTo: 'Sam', used: [3, 150, 60] },
    ],
    [
      'Skis',
      'Attic',
      540,
      '2021-12-04',
      { status: 'for_sale', used: [6, 700, 2] },
    ],
    ['Rowing machine', 'Garage', 900, '2025-01-04', { used: [11, 260, 5] }],
    ['Yoga mat', 'Bedroom', 35, '2026-09-01', { used: [18, 3, 7] }],
    [
      'Golf clubs',
      null,
      600,
      '2019-05-11',
      { status: 'sold', disposedOn: '2026-10-18', soldPriceMinor: 27_500 },
    ],
  ],
  instruments: [
    [
      'Acoustic guitar',
      'Living room',
      640,
      '2019-09-21',
      { brand: 'Yamaha', used: [15, 210, 10] },
    ],
  ],
  books: [
    [
      'Cookbooks',
      'Kitchen',
      150,
      '2022-10-02',
      { quantity: 7, used: [6, 20, 25] },
    ],
  ],
  luxury: [
    [
      'Engagement ring',
      'Bedroom',
      2400,
      '2018-02-10',
      {
        estValueMinor: 310_000,
        sentimental: true,
        place: 'Safe',
        insuranceNote: 'Listed separately, valued in 2026.',
        ...photo,
      },
    ],
    [
      'Seiko watch',
      'Bedroom',
      420,
      '2026-07-19',
      { brand: 'Seiko', warrantyEnd: '2029-07-19', used: [40, 1, 4] },
    ],
  ],
  collectibles: [
    ['Vinyl records', 'Living room', 700, '2020-11-14', { quantity: 35 }],
  ],
  keepsakes: [
    [
      'Grandma’s clock',
      'Living room',
      null,
      null,
      {
        estValueMinor: 35_000,
        sentimental: true,
        story:
          'Grandma left it to me. It stood on her mantelpiece for fifty years.',
      },
    ],
    [
      'Wedding album',
      'Attic',
      180,
      '2019-08-24',
      { sentimental: true, status: 'stored' },
    ],
  ],
};

import { expect, test } from 'vitest';

import { isA, readKind, traitsOf } from '.';

/** Model-written names, each under its kind or a broader one. */
const TYPED = {
  't-shirt':
    'blk tee; white teeshirt; Nirvana shirt; grey tshrit; Eras tour shirt; crew neck shirt; Hanes t-shrt; old uni tee; Disney shirt; plain white T shirt x3',
  'football-shirt':
    'Arsenal home shirt; Man Utd away top; Liverpool shirt 2019; England shirt; Lakers jersey; footy top; Barca away kit; Nike PSG shirt; Hull City FC shirt',
  'sports-top':
    'Nike dri-fit shirt; Gymshark top; Under Armour shirt; parkrun top; black top Sweaty Betty; runing top; marathon shirt',
  'long-sleeve-top':
    'Boden breton; grey henly; Uniqlo heattech; long sleve tee',
  shirt:
    'white shrit; blue oxford shrt; Oxford; pink button-down; linen shirt from Brazil; Nike oxford shirt; dress shrit; chambray shirt; l/s shirt',
  'flannel-shirt':
    'red check flanel; green flanno; flannel shrit; plaid flannel',
  'hawaiian-shirt': 'hawaian shirt; loud Hawaiin shirt',
  blouse: 'cream blowse; silk bluse; floral blouce; Zara blose',
  camisole: 'black camisol; lace camasole; satin cami',
  sweater:
    'green jumpr; wool sweter; cashmere sweather; navy pulover; grey knit; Sweaty old jumper',
  turtleneck:
    'black turtlneck; cream roll neck; turtle neck; polo neck; black skivvy',
  'quarter-zip': 'navy quarter zip; grey 1/4 zip; half zip jumper',
  sweatshirt: 'grey sweatshrit; Nike jumper; Champion crewneck; swetshirt',
  hoodie: 'black hoddie; uni hoody; grey hoodi; Gap hodie; navy zip up',
  cardigan: 'pink cardie; long cardigen; mustard cardy; grey cardigon',
  blazer:
    'tweed jacket; Harris Tweed brown jacket; linen jacket; navy blaser; blazor; suit jaket',
  'leather-jacket': 'leather biker jaket; black lether jacket; AllSaints biker',
  'denim-jacket': 'jean jaket; denim jackett',
  jacket:
    'Levis jaket; demin jacket; green jacet; Carhartt jacket; Adidas jacket',
  'puffer-jacket':
    'black puffa; puffy jacket; Uniqlo down jaket; north face pufer',
  'rain-jacket': 'green Barbour; kagoule; yellow anorack; rain jaket',
  'fleece-jacket':
    'Patagonia half zip; Patagonia better sweater; grey fleese; Berghaus fleece',
  coat: 'camel caot; Canada Goose; navy crombie; trenchcoat; green parker coat',
  joggers:
    'grey trackie bottoms; tracky bottoms; Adidas bottoms; Nike pants; trackie daks; black jogers; sweat pants; joggies; tracksuit trousers; gym trousers; grey sweatpnats; Puma trousers',
  trousers:
    'black trowsers; grey trousrs; navy trosers; work pants; wide legs; Old Navy pants',
  chinos: 'beige chinoes; tan khakis; Nike golf pants',
  'hiking-trousers': 'Craghoppers trousers; North Face pants',
  jeans: 'blue jeens; black 501s; mom jeasn; Levis; dark jeanes; bootcuts',
  leggings:
    'black leggins; legings; Nike tights; black lulus; Gymshark legings',
  'sports-shorts':
    'Nike shorts; Adidas shorts navy; footy shorts; runing shorts; Arsenal shorts',
  skirt: 'black skrit; pleeted skirt; denim skrt; tartan mini skirtt',
  dress:
    'LBD; red dres; Dress Coast; floral maxi; black bodycon; knit drss; summer dresss',
  sneakers:
    'white AF1s; Sambas; white trainors; snekers; Nikes; Adidas shoes; red chucks; Allbirds; white sneaks; Skechers; Convers',
  sandals: 'tan sandles; Birks; black sandels; espadrils; Birkenstoks',
  boots:
    'black docs; Doc Martins; Timbs; brown chelseas; wellys; chelsey boots; DMs',
  heels: 'black stilletos; red heals; Louboutins; nude courts',
  loafers: 'brown lofers; penny loafters; suede mocassins',
  'dress-shoes': 'tan brouges; black derbys; oxfrods',
  slippers: 'fluffy slipers; Ugg slippers',
  pyjamas: 'pjs; pyjammas; pijamas; jim jams; pyjma bottoms; PJ bottoms',
  swimsuit: 'black cossie; swimsute; bathers',
  tights: '60 denier tights; black tigths; hold ups',
  earrings: 'pearl earings; gold hoops',
  necklace: 'silver neckless; gold necklase',
  bracelet: 'charm braclet',
  beanie: 'grey beenie; Carhartt beany',
  scarf: 'wool scraf; red scarff',
  'pocket-square': 'silk pocket square; white hanky',
  sunglasses: 'sunglases; Ray Bans',
};

test('slang, short forms, slips and makers read as their kind, and still do once the type is stored', () => {
  const misread = Object.entries(TYPED).flatMap(([id, names]) =>
    names.split('; ').flatMap(name => {
      const kind = readKind(name, { isGarment: true });
      const again = readKind(name, { type: kind?.garment.type });
      return isA(kind, id) && isA(again, id)
        ? []
        : `${name}: ${kind?.id}, ${again?.id}`;
    }),
  );
  expect(misread).toEqual([]);
});

test.each(['Arsenal season ticket', 'Sandles', 'Nike', 'Blower'])(
  '%s is not taken for clothes',
  name => expect(readKind(name)?.garment ?? null).toBeNull(),
);

test.each(['Red check thing', 'Paris style', 'New season', 'Elizabeth James'])(
  '%s is no slip for a garment',
  name => expect(readKind(name, { isGarment: true })).toBeNull(),
);

test.each(['Grey bottoms', 'Blue top', 'Gardening trousers', 'Nike shirt'])(
  '%s is not taken for work wear',
  name => expect(traitsOf({ name, clothing: {} }).wornTo).not.toContain('work'),
);

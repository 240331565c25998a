import type { Colour, GarmentType, Pattern } from '../schemas';

/** Comma-separated terms of one or two words, by what they mean. */
type Terms<Meaning extends string> = Partial<Record<Meaning, string>>;

function byTerm<Meaning extends string>(
  terms: Terms<Meaning>,
): ReadonlyMap<string, Meaning> {
  const entries = Object.entries(terms) as [Meaning, string][];
  return new Map(
    entries.flatMap(([meaning, list]) =>
      list.split(', ').map(term => [term, meaning] as const),
    ),
  );
}

export const TYPE_TERMS = byTerm<GarmentType>({
  't-shirt': 't shirt, t shirts, tshirt, tshirts, tee, tees, tee shirt',
  polo: 'polo shirt, polos, rugby shirt',
  shirt: 'shirt, shirts, kurta',
  blouse: 'blouse, blouses, tunic',
  tank: 'tank, tanks, tanktop, cami, camisole, singlet, undershirt, bralet, bralette, bustier, bandeau, vest top, crop top, tube top, halter top, sleeveless top, sports bra',
  'long-sleeve': 'longsleeve, henley, base layer',
  sweater:
    'sweater, sweaters, jumper, jumpers, pullover, knitwear, sweater vest',
  hoodie: 'hoodie, hoodies, hoody, sweatshirt, sweatshirts, sweat shirt',
  cardigan: 'cardigan, cardigans, cardi, cardigan sweater, poncho, shrug',
  blazer: 'blazer, blazers, suit jacket, sport coat, blazer jacket, waistcoat',
  jacket:
    'jacket, jackets, anorak, windbreaker, gilet, overshirt, shacket, puffer vest, fur vest',
  coat: 'coat, coats, overcoat, raincoat, peacoat, trenchcoat, parka',
  trousers:
    'trousers, trouser, pants, pant, chinos, slacks, culottes, joggers, sweatpants, cords, khakis',
  jeans: 'jeans, jeggings',
  leggings: 'leggings, legging, yoga pants, running tights',
  shorts: 'shorts, bermudas, cutoffs',
  skirt: 'skirt, skirts, miniskirt, skort, kilt',
  dress: 'dress, dresses, gown, sundress, minidress, frock, kaftan, sari',
  jumpsuit: 'jumpsuit, jumpsuits, playsuit, romper, dungarees, overalls',
  sneakers:
    'sneakers, sneaker, trainers, trainer, plimsolls, high top, high tops, hi top, hi tops, low top, running shoes, tennis shoes, gym shoes, canvas shoes, skate shoes, workout shoes',
  boots: 'boots, boot, booties, bootie, wellies, wellingtons',
  sandals:
    'sandals, sandal, flip flops, flip flop, espadrilles, espadrille, slides, sliders',
  heels: 'heels, pumps, pump, stilettos, wedges, court shoes, heeled shoes',
  shoes:
    'loafers, loafer, flats, brogues, brogue, oxfords, derbies, moccasins, mules, mule, ballerinas, clogs',
  bag: 'bag, bags, handbag, handbags, tote, totes, clutch, backpack, backpacks, rucksack, satchel, purse, crossbody, briefcase, shopper',
  hat: 'hat, hats, beanie, beret, fedora, baseball cap, flat cap',
  scarf: 'scarf, scarves, shawl, snood, pashmina, bandana',
  belt: 'belt, belts',
  jewellery:
    'jewellery, jewelry, necklace, necklaces, earrings, earring, bracelet, bracelets, bangle, bangles, brooch, cufflinks, anklet',
  watch: 'watch, watches, wristwatch',
  sunglasses: 'sunglasses, glasses, eyeglasses, shades, aviators',
});

/** Terms that also describe other garments, as in "block heel boots". */
export const TYPE_HINTS = byTerm<GarmentType>({
  't-shirt': 'top, tops',
  polo: 'polo',
  shirt: 'button down, button up, flannel',
  tank: 'vest, bodysuit, body suit',
  sweater: 'turtleneck, roll neck, polo neck, crewneck, knit, fleece',
  cardigan: 'kimono',
  jacket: 'bomber, outerwear',
  coat: 'trench, puffer, cape, mac',
  trousers: 'chino, jogger',
  jeans: 'jean',
  shorts: 'short',
  heels: 'heel, stiletto, wedge, slingback',
  shoes: 'shoes, shoe, footwear, flat, slippers, ballerina',
  bag: 'wallet, pouch, hobo, wristlet, messenger, cross body, minaudiere',
  hat: 'cap',
  jewellery: 'ring, rings, choker, pendant, studs, cuff',
});

export const COLOUR_TERMS = byTerm<Colour>({
  black: 'black, noir, onyx, jet',
  white: 'white',
  cream: 'cream, ivory, ecru, off white, oatmeal',
  grey: 'grey, gray, charcoal, slate, gunmetal, graphite',
  beige: 'beige, tan, camel, khaki, nude, sand, taupe, apricot',
  brown: 'brown, chocolate, cognac, chestnut, coffee, mocha, tobacco, clay',
  navy: 'navy, navy blue, dark blue, indigo',
  blue: 'blue, cobalt, azure, chambray',
  teal: 'teal, turquoise, aqua, petrol',
  green: 'green, emerald, mint, sage, lime',
  olive: 'olive, olive green, army green, khaki green, moss',
  yellow: 'yellow, mustard, lemon, ochre',
  orange: 'orange, rust, coral, terracotta, peach',
  red: 'red, scarlet, crimson, cherry',
  burgundy: 'burgundy, maroon, wine, wine red, dark red, oxblood, bordeaux',
  pink: 'pink, blush, rose, fuchsia, magenta, salmon',
  purple: 'purple, violet, lavender, lilac, plum, mauve',
  gold: 'gold, golden, goldtone, rose gold, yellow gold, brass, bronze',
  silver: 'silver, sterling, silvertone, white gold, steel',
  multi: 'multi, multicolour, multicolor, multicoloured, rainbow, colorful',
});

export const PATTERN_TERMS = byTerm<Pattern>({
  solid: 'solid, plain',
  striped: 'striped, stripe, stripes, stripy, breton, pinstripe',
  checked:
    'checked, check, checks, checkered, plaid, tartan, gingham, houndstooth',
  dotted: 'dotted, dot, dots, polka, spotted, spotty',
  floral: 'floral, flower, flowers, flowery, tropical',
  graphic: 'graphic, logo, slogan',
  patterned:
    'patterned, pattern, print, printed, paisley, leopard, cheetah, zebra, camo, aztec, tribal, chevron, fair isle, argyle',
});

/** Pairs in which a word that names a garment only describes a detail. */
export const DETAIL_TERMS: ReadonlySet<string> = new Set([
  'boot cut',
  'cap sleeve',
  'cap toe',
  'long sleeve',
  'long sleeved',
  'short sleeve',
  'short sleeved',
  'top handle',
]);

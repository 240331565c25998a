import { once } from 'es-toolkit/function';

import type {
  Colour,
  Department,
  Fabric,
  Pattern,
  Season,
  Sleeves,
  Warmth,
} from '../schemas';

import type { DressCodeId } from './dressCodes';
import { addPhrase, findPhrases, type PhraseBook, tokensOf } from './phrases';
import type { Cut } from './row';

/** What the describing words in a garment's name can say. */
interface Labels {
  colour: Colour;
  shade: 'dark' | 'light';
  pattern: Pattern;
  fabric: Fabric;
  sleeves: Sleeves;
  /** Where a "cropped" or "long" hem falls depends on the garment. */
  hem: 'cropped' | 'short' | 'knee' | 'midi' | 'long';
  fit: Cut['fit'];
  warmth: Warmth;
  season: Season;
  rain: Cut['rain'];
  code: DressCodeId;
  department: Department;
}

/** Every value that a name gives for each label, in reading order. */
export type Said = { [Label in keyof Labels]?: Labels[Label][] };

const WORDS: {
  [Label in keyof Labels]: Partial<Record<Labels[Label], string>>;
} = {
  colour: {
    black: 'black, blk, blak, LBD, noir, onyx, jet',
    white: 'white, wht, whte, snow white',
    cream: 'cream, ivory, ecru, off white, oatmeal',
    grey: 'grey, gray, charcoal, slate, gunmetal, graphite',
    beige: 'beige, biege, tan, camel, khaki, nude, sand, taupe, apricot',
    brown: 'brown, chocolate, cognac, chestnut, coffee, mocha, tobacco, clay',
    navy: 'navy, navey, navy blue, dark blue, indigo',
    blue: 'blue, baby blue, cobalt, azure, chambray',
    teal: 'teal, turquoise, aqua, petrol',
    green: 'green, emerald, mint, sage, lime',
    olive: 'olive, olive green, army green, khaki green, moss',
    yellow: 'yellow, mustard, lemon, ochre',
    orange: 'orange, rust, coral, terracotta, peach',
    red: 'red, scarlet, crimson, cherry',
    burgundy:
      'burgundy, burgandy, maroon, wine, wine red, dark red, oxblood, bordeaux',
    pink: 'pink, baby pink, blush, rose, fuchsia, magenta, salmon',
    purple: 'purple, violet, lavender, lilac, plum, mauve',
    gold: 'gold, golden, goldtone, rose gold, yellow gold, brass, bronze',
    silver: 'silver, sterling, silvertone, white gold, steel',
    multi:
      'multi, multicolour, multicolor, multicoloured, multicolored, colourful, rainbow, colorful',
  },
  shade: {
    dark: 'dark, charcoal, slate, gunmetal, graphite, chocolate, plum',
    light: 'light, pale, pastel, sky, baby blue, mint, sage, lavender, lilac',
  },
  pattern: {
    solid: 'solid, plain',
    striped:
      'striped, stripe, stripes, stripy, stripey, breton, pinstripe, pinstriped',
    checked:
      'checked, check, checks, checkered, chequered, plaid, tartan, gingham, houndstooth',
    dotted: 'dotted, dot, dots, polka, spotted, spotty',
    floral: 'floral, flower, flowers, flowery, tropical, rose print',
    graphic:
      'graphic, logo, slogan, merch, band tee, band t-shirt, band tshirt, band shirt, tour tee, tour shirt, concert tee, concert shirt',
    patterned:
      'patterned, pattern, print, printed, paisley, leopard, cheetah, zebra, camo, camouflage, aztec, tribal, chevron, fair isle, argyle, lemon print, cherry print',
  },
  fabric: {
    cotton: 'cotton, poplin, seersucker',
    linen: 'linen',
    wool: 'wool, woollen, woolen, woolly, merino, lambswool, mohair, alpaca',
    cashmere: 'cashmere',
    knit: 'knit, knitted',
    tweed: 'tweed',
    fleece: 'fleece, sherpa',
    denim: 'denim, demin, jean',
    corduroy: 'corduroy, needlecord',
    canvas: 'canvas',
    leather: 'leather, pleather, patent',
    suede: 'suede, nubuck, suedette',
    fur: 'fur, shearling, sheepskin',
    silk: 'silk',
    satin: 'satin',
    chiffon: 'chiffon, georgette, organza, tulle',
    lace: 'lace',
    velvet: 'velvet',
    sequin: 'sequin, sequins, sequined, sequinned, sparkly',
    straw: 'straw, raffia',
    synthetic: 'synthetic, polyester, nylon, lycra, spandex',
  },
  sleeves: {
    strapless: 'strapless, bandeau',
    sleeveless: 'sleeveless, halter, halterneck, spaghetti strap',
    short:
      'short sleeve, short sleeves, short sleeved, s/s, cap sleeve, cap sleeves, half sleeve',
    'three-quarter': 'quarter sleeve, quarter sleeves, 3/4 sleeve, 3/4 sleeves',
    long: 'long sleeve, long sleeves, long sleeved, longsleeve, l/s, full sleeve',
  },
  hem: {
    cropped: 'cropped, crop',
    short: 'short, mini',
    knee: 'knee length, knee high, the knee',
    midi: 'midi, tea length, calf length',
    long: 'long, longline, maxi, floor length, full length, ankle length',
  },
  fit: {
    close: 'skinny, slim, fitted, bodycon',
    wide: 'wide leg, baggy, oversized, oversize, loose, flared',
  },
  warmth: {
    light: 'lightweight, light weight, thin, sheer, unlined',
    warm: 'warm, thick, chunky, heavy, heavyweight, thermal, insulated, flannel',
  },
  season: {
    summer: 'summer, sun, beach, seersucker',
    winter: 'winter, snow, ski',
  },
  department: {
    women: 'women, womens, ladies',
    men: 'men, mens',
    children: 'child, children, childrens, kids, boys, girls, toddler, baby',
  },
  rain: { proof: 'waterproof, rainproof, rain, gore tex, waxed' },
  code: {
    home: 'pyjama, pajama, PJ, sleep, lounge, lounging',
    swim: 'swim, swimming, bikini',
    sport: 'running, gym, workout',
    sporty:
      'sport, sports, yoga, track, training, athletic, activewear, hiking, cycling, tennis',
    evening: 'evening, cocktail, prom, bridal, wedding, tuxedo, glitter',
    beach: 'beach',
    leisure: 'scruffy, gardening, painting, decorating',
    relaxed: 'cargo, ripped, distressed',
    'smart-casual': 'smart, tailored, formal, office',
  },
};

/** Phrases in which one of those words means something else. */
const NO_LABELS = `
  lace up, sport coat, sports coat, long strap, baby doll, baby tee, girls night,
  steel toe, Old Navy, White Stuff, White Company, Red Wing, Golden Goose,
  Pink Floyd, Green Day, Black Sabbath, Red Sox, White Sox`;

type Meaning = [label: keyof Labels, value: string];

export const labelBook = once(() => {
  const book: PhraseBook<Meaning> = {};
  for (const [label, values] of Object.entries(WORDS)) {
    for (const [value, terms] of Object.entries<string>(values)) {
      for (const term of terms.split(',')) {
        addPhrase(book, tokensOf(term), [label as keyof Labels, value]);
      }
    }
  }
  for (const phrase of NO_LABELS.split(',')) addPhrase(book, tokensOf(phrase));
  return book;
});

/** What words such as "charcoal", "wool" and "sleeveless" say. */
export function readLabels(text: string): Said {
  const said: Partial<Record<keyof Labels, string[]>> = {};
  for (const { meanings } of findPhrases(labelBook(), tokensOf(text))) {
    for (const [label, value] of meanings) (said[label] ??= []).push(value);
  }
  return said as Said;
}

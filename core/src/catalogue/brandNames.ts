import type { CategoryKind } from '../schemas';

import type { KindId } from './kind';

/**
 * Each tier is a list of brands, with commas between them. After a slash come
 * other spellings, and product lines that only that brand makes.
 */
export interface Trade {
  /** Where these names are brands: an apple peeler is not Apple's. */
  makes: readonly (KindId | CategoryKind)[];
  budget?: string;
  middle?: string;
  premium?: string;
  /** Fashion houses and jewellers, whose prices are above any kind's premium one. */
  designer?: string;
}

/** Narrower trades come first, since a tier is relative to its kind's prices. */
export const TRADES: readonly Trade[] = [
  {
    makes: ['luxury-watch'],
    budget: 'Tag Heuer, Longines, Tudor',
    middle: 'Rolex, Omega, Breitling, Cartier, IWC',
    premium: 'Patek Philippe/Patek, Audemars Piguet',
  },
  {
    makes: ['watch'],
    budget: 'Casio, Timex, Swatch, Sekonda',
    middle: 'Seiko, Citizen, Fossil, Skagen, Titan, Michael Kors',
    premium: 'Tissot, Hamilton',
    designer: 'Longines, Tudor, IWC',
  },
  {
    makes: ['clothing', 'luxury', 'bag'],
    budget:
      'Primark, H&M, Shein, Old Navy, Forever 21, Boohoo, ASOS, Decathlon, Crocs, Havaianas, Hanes',
    middle:
      "Uniqlo, Zara, Gap, Marks & Spencer/M&S, Levi's/Levis, Wrangler, J.Crew, Banana Republic, COS, Nike, Adidas, Puma, Reebok, New Balance, Converse, Vans, Asics, Clarks, Columbia, Carhartt, Tommy Hilfiger, Calvin Klein, Dr. Martens/Doc Martens, Timberland, Fabindia, Pandora, Swarovski",
    premium:
      "Ralph Lauren, Hugo Boss, Lacoste, Barbour, Patagonia, The North Face/North Face, Arc'teryx/Arcteryx, Lululemon, Reiss, AllSaints, Ted Baker, Coach, Michael Kors, Kate Spade, Longchamp, Ray-Ban, Oakley, Birkenstock, Red Wing, Canada Goose",
    designer:
      'Chanel, Louis Vuitton/Neverfull, Hermès/Birkin, Gucci, Prada, Dior, Fendi, Celine, Saint Laurent/YSL, Bottega Veneta, Balenciaga, Loewe, Burberry, Valentino, Versace, Goyard, Moncler, Louboutin, Jimmy Choo, Cartier, Tiffany, Bulgari, Van Cleef',
  },
  {
    makes: ['bicycle'],
    budget: 'Huffy, Mongoose, Schwinn, Btwin, Decathlon',
    middle: 'Giant, Raleigh, Trek, Cube, Merida, Boardman',
    premium:
      'Specialized, Cannondale, Brompton, Bianchi, Canyon, Cervélo, Pinarello, Santa Cruz',
  },
  { makes: ['phone'], middle: 'Apple/iPhone' },
  {
    makes: ['electronics'],
    budget:
      'Amazon, Xiaomi, Motorola, Nokia, TCL, Hisense, Vizio, Acer, Anker, Roku',
    middle:
      'Samsung, Sony, LG, Panasonic, Philips, Google, OnePlus, Dell, HP, Lenovo, Asus, Microsoft, Nintendo, Canon, Nikon, Fujifilm, Pentax, Olympus, GoPro, DJI, Garmin, Fitbit, JBL, Yamaha, Denon, Logitech, Epson',
    premium:
      'Apple/iPhone/iPad/MacBook/iMac/AirPods, Bose, Sonos, Sennheiser, Bang & Olufsen, Bowers & Wilkins, Marantz, Leica, Hasselblad, Alienware',
  },
  {
    makes: ['appliances'],
    budget:
      'Beko, Indesit, Russell Hobbs, Hamilton Beach, Black & Decker, Haier, IKEA',
    middle:
      "Bosch, Samsung, LG, Whirlpool, Hotpoint, Electrolux, Panasonic, Philips, Kenwood, Ninja, Shark, Cuisinart, Tefal, Braun, De'Longhi/DeLonghi, Nespresso",
    premium:
      'Dyson, Miele, Smeg, KitchenAid, Vitamix, Dualit, Gaggenau, Sub-Zero, Jura, Thermomix',
  },
  {
    makes: ['furniture', 'household'],
    budget: 'IKEA, Argos, Wayfair, Dunelm, JYSK',
    middle:
      'Habitat, John Lewis, Muji, La-Z-Boy, West Elm, Tefal, Pyrex, Graco, LEGO',
    premium:
      'Herman Miller, Steelcase, Vitra, Knoll, Ercol, Restoration Hardware, Pottery Barn, Crate & Barrel, Tempur, Le Creuset, Staub, All-Clad, Wüsthof, Wedgwood, Waterford, Anglepoise, Weber, Bugaboo, Stokke',
  },
  {
    makes: ['tools'],
    budget: 'Ryobi, Black & Decker, Einhell, Parkside',
    middle: 'Bosch, Makita, DeWalt, Stanley, Craftsman, Kärcher',
    premium: 'Festool, Hilti, Milwaukee, Snap-on, Stihl, Husqvarna',
  },
  {
    makes: ['musical-instrument'],
    budget: 'Squier, Harley Benton, Casio, Stentor',
    middle: 'Yamaha, Epiphone, Ibanez, Roland, Korg, Kawai, Fender',
    premium: 'Gibson, Martin, Taylor, Rickenbacker, Steinway, Selmer, Nord',
  },
  {
    makes: ['suitcase'],
    budget: 'American Tourister',
    middle: 'Samsonite',
    premium: 'Rimowa, Tumi',
    designer: 'Louis Vuitton',
  },
];

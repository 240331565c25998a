import { once } from 'es-toolkit/function';

import { type Kind, kindById, type KindId } from './kind';
import { addPhrase, findPhrases, type PhraseBook, tokensOf } from './phrases';

/** Words that name no thing, but say what a vague noun beside them stands for. */
interface Cue {
  words: string;
  turns: Partial<Record<KindId, KindId>>;
}

/** The most telling first: a Nike Arsenal shirt is a football shirt. */
const CUES: Cue[] = [
  {
    words: 'golf',
    turns: { top: 'polo-shirt', trousers: 'chinos', shorts: 'chino-shorts' },
  },
  {
    words: `home, away, FC, Man United, Manchester, Utd, football, footy, soccer, goalie,
      World Cup, NBA, NFL, NHL, MLB, Arsenal, Chelsea, Liverpool, Man City,
      Man U, Spurs, Tottenham, Everton, Newcastle, Aston Villa, West Ham, Leeds,
      Celtic, Rangers, Barcelona, Barca, Real Madrid, Juventus, AC Milan,
      Inter, Bayern, Dortmund, PSG, Ajax, England, Scotland, Wales, Ireland,
      Brazil, Argentina, Germany, Portugal, Lakers, Bulls, Celtics, Knicks,
      Warriors, Yankees, Dodgers, Red Sox, Cubs, Packers, Chiefs, Patriots,
      Cowboys, Steelers`,
    turns: {
      shirt: 'football-shirt',
      top: 'football-shirt',
      shorts: 'sports-shorts',
    },
  },
  {
    words: `band, tour, concert, gig, festival, merch, graphic, logo, slogan,
      crew neck, crewneck, tie dye, Metallica, Nirvana, Beatles,
      Ramones, Disney, Marvel, Star Wars, NASA`,
    turns: { shirt: 't-shirt' },
  },
  {
    words: `gym, running, jogging, training, workout, athletic, yoga, track,
      trackie, tracky, tracksuit, marathon, parkrun, basketball, dri-fit,
      Nike, Adidas, Addidas, Puma, Reebok, Under Armour, Under Armor, Gymshark,
      Lululemon, Sweaty Betty, Athleta, Fabletics, Vuori, Champion, Umbro,
      Kappa, Fila, Ellesse, Asics, New Balance, Decathlon`,
    turns: {
      shirt: 'sports-top',
      top: 'sports-top',
      sweater: 'sweatshirt',
      'quarter-zip': 'track-jacket',
      jacket: 'windbreaker',
      trousers: 'joggers',
      bottoms: 'joggers',
      tights: 'sports-leggings',
      leggings: 'sports-leggings',
      shorts: 'sports-shorts',
      shoes: 'sneakers',
    },
  },
  {
    words: `North Face, Patagonia, Columbia, Berghaus, Craghoppers, Regatta,
      Arcteryx, Arc'teryx, Rab, Quechua, Merrell, Salomon`,
    turns: {
      'quarter-zip': 'fleece-jacket',
      trousers: 'hiking-trousers',
      shoes: 'hiking-boots',
      boots: 'hiking-boots',
    },
  },
  {
    words: 'Carhartt, Dickies',
    turns: { trousers: 'cargo-trousers', jacket: 'utility-jacket' },
  },
  {
    words: 'tweed, linen, velvet, boucle, herringbone, pinstripe, hacking',
    turns: { jacket: 'blazer' },
  },
];

const VAGUE = new Set(CUES.flatMap(({ turns }) => Object.keys(turns)));
/** A shirt from Brazil is no team's. */
const ORIGINS = ['from', 'in', 'of'];

const cueBook = once(() => {
  const book: PhraseBook<Cue> = {};
  for (const cue of CUES) {
    for (const word of cue.words.split(','))
      addPhrase(book, tokensOf(word), cue);
  }
  return book;
});

/** What the rest of its name makes of a vague garment, as of "Adidas bottoms". */
export function cuedKind({ id }: Kind, tokens: string[]): Kind | null {
  if (!VAGUE.has(id)) return null;
  const found = findPhrases(cueBook(), tokens).flatMap(({ start, meanings }) =>
    ORIGINS.includes(tokens[start - 1]!) ? [] : meanings,
  );
  const cue = CUES.find(it => it.turns[id] && found.includes(it));
  return kindById(cue?.turns[id]);
}

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { stylistOf } from '../../../test/closet';
import {
  always,
  anyConditions,
  anyGarments,
  has,
  holds,
  isClean,
  slot,
  staysHome,
} from '../../../test/looks';
import { isA } from '../../catalogue';
import { COLOURS } from '../../schemas';

const wears =
  kind =>
  ({ worn }) =>
    worn.some(it => isA(it.kind, kind));
const isSkirted = look => has('dress')(look) || has('skirt')(look);

describe('over random closets', () => {
  it('a look has 2 to 6 clean pieces, of which one covers the legs', () => {
    holds(always, ({ worn, itemIds }) => {
      const legs = worn.filter(
        it => it.twoPiece || ['bottom', 'one-piece'].includes(slot(it)),
      );
      return (
        worn.length === itemIds.length &&
        worn.length >= 2 &&
        worn.length <= 6 &&
        worn.every(isClean) &&
        legs.length === 1 &&
        worn.some(it => ['top', 'one-piece'].includes(slot(it)))
      );
    });
  });

  it('there is at most one base top, one coat and one pair of shoes', () => {
    holds(always, ({ worn }) =>
      [
        it => it.layer === 'base' && slot(it) === 'top',
        it => it.layer === 'outer',
        it => slot(it) === 'shoes',
      ].every(test => worn.filter(test).length <= 1),
    );
  });

  it('sleepwear, slippers, underwear and swimwear never go out', () => {
    holds(always, ({ worn }) => !worn.some(staysHome));
  });

  it('all that is under the coat shares a step of dressiness', () => {
    holds(always, ({ worn }) =>
      [0, 1, 2, 3, 4, 5].some(step =>
        worn.every(
          ({ layer, dressiness: [least, most] }) =>
            layer === 'outer' || (least <= step && step <= most),
        ),
      ),
    );
  });

  it('a suit is worn with no other jacket indoors, and a tie with a collar', () => {
    holds(has('suit'), look => !has('blazer')(look));
    holds(has('tie'), ({ worn }) => worn.some(it => it.collar === 'shirt'));
  });

  it('cold has a coat if one is clean, or says that it has none, and bares nothing', () => {
    const isCoat = it => it.layer === 'outer' && !isA(it.kind, 'gilet');
    const isCold = ({ weather }) => weather === 'cold';
    holds(isCold, ({ all, worn, missing }) =>
      all.some(
        it =>
          isCoat(it) && isClean(it) && !staysHome(it) && !it.clothing.occasions,
      )
        ? worn.some(isCoat)
        : worn.some(isCoat) || missing.includes('a warm coat'),
    );
    holds(isCold, look => !has('shorts')(look) && !has('sandals')(look));
  });

  it('hot has nothing heavy', () => {
    holds(
      ({ weather }) => weather === 'hot',
      ({ worn }) =>
        worn.every(
          it =>
            it.warmth !== 'warm' &&
            it.season !== 'winter' &&
            !['coat', 'sweater', 'hoodie', 'boots', 'gloves'].includes(it.type),
        ),
    );
  });

  it('rain has a waterproof or says that it has none, and spoils no shoes', () => {
    holds(
      ({ rain }) => rain,
      ({ worn, missing }) =>
        (worn.some(it => it.layer === 'outer' && it.rain === 'proof') ||
          /coat|umbrella|cold/.test(missing)) &&
        !worn.some(it => slot(it) === 'shoes' && it.rain === 'poor'),
    );
  });

  it('a look that is not up to work or a party, or has no shoes, says so', () => {
    holds(
      ({ occasion, worn }) =>
        (occasion === 'work' || occasion === 'party') &&
        worn.some(it => it.formality === 'sporty' || it.dressiness[1] < 2),
      ({ missing }) => missing,
    );
    holds(
      ({ worn }) => !worn.some(it => slot(it) === 'shoes'),
      ({ missing }) => missing.includes('shoes'),
    );
  });

  it.each([
    ['a warm coat', it => it.layer === 'outer' && it.clo >= 0.6],
    ['a warm layer', it => it.type === 'sweater' && it.season === 'winter'],
    ['a raincoat', it => isA(it.kind, 'rain-jacket') && !it.fabric],
    ['a smarter coat', it => isA(it.kind, 'overcoat') && it.rain !== 'poor'],
    ['a smarter top', it => isA(it.kind, 'dress-shirt') && !it.fabric],
    [
      'smarter trousers',
      it => isA(it.kind, 'chinos') && it.fabric === 'cotton',
    ],
    ['smarter shoes', it => isA(it.kind, 'loafers') && !it.fabric],
  ])('%s is never called missing while one is clean', (what, isOne) => {
    const isToHand = it =>
      isOne(it) && isClean(it) && !staysHome(it) && !it.clothing.occasions;
    holds(
      ({ all }) => all.some(isToHand),
      ({ missing = '' }) => !missing.includes(what),
    );
  });

  it('tights go under a short dress or skirt in the cold, and nowhere else', () => {
    const isTights = it => isA(it.kind, 'tights');
    holds(
      ({ worn }) => worn.some(isTights),
      look =>
        look.weather === 'cold' && (has('dress')(look) || has('skirt')(look)),
    );
  });

  it('bare legs in the cold come with advice, and thin shoes with a note', () => {
    holds(
      look =>
        look.weather === 'cold' &&
        !wears('tights')(look) &&
        look.worn.some(
          it =>
            ['skirt', 'dress'].includes(it.type) &&
            it.length !== 'ankle' &&
            !it.twoPiece,
        ),
      ({ reason }) => reason.endsWith('. Add tights'),
    );
    holds(
      look =>
        look.weather === 'cold' &&
        look.occasion !== 'party' &&
        wears('ballet-flats')(look),
      ({ missing }) => missing.includes('shoes'),
    );
  });

  it('flip-flops wait for the heat, and cropped trousers stay out of the cold', () => {
    holds(
      ({ weather }) => weather === 'mild',
      look => !wears('flip-flops')(look),
    );
    holds(
      ({ weather }) => weather === 'cold',
      look => !wears('cropped-trousers')(look) && !wears('clogs')(look),
    );
  });

  it('a party dress or skirt has no sneakers without a note', () => {
    holds(
      look =>
        look.occasion === 'party' &&
        isSkirted(look) &&
        look.all.some(it => it.type === 'sneakers'),
      look => !has('sneakers')(look) || look.missing.includes('shoes'),
    );
  });

  it.each([
    ['work', /Off-shoulder|mini skirt|Floral trousers|fleece sweater/],
    ['party', /quarter zip|Floral trousers|fleece sweater/],
  ])('what is a stretch for %s says so', (setting, names) => {
    holds(
      ({ occasion, worn }) =>
        occasion === setting && worn.some(it => names.test(it.name)),
      ({ missing }) => /stretch|smarter|dressier/.test(missing),
    );
  });

  it('a man’s shirt never meets heels or ballet flats', () => {
    holds(
      ({ worn }) => worn.some(it => it.department === 'men'),
      look => !has('heels')(look) && !wears('ballet-flats')(look),
    );
  });

  it('joggers never meet polished shoes', () => {
    holds(
      ({ worn }) => worn.some(it => isA(it.kind, 'joggers')),
      ({ worn }) =>
        !worn.some(it => slot(it) === 'shoes' && it.dressiness[1] > 3),
    );
  });

  it('what the owner keeps from work stays away', () => {
    holds(
      ({ occasion }) => occasion === 'work',
      ({ worn }) => worn.every(it => it.clothing.occasions?.work !== false),
    );
  });

  it('a reason names only the look’s own colours, and no history that there is not', () => {
    holds(always, ({ reason, worn }) => {
      const named = COLOURS.filter(it =>
        new RegExp(`\\b${it}\\b`, 'i').test(reason),
      );
      return (
        !/^$|null|undefined|not worn/.test(reason) &&
        named.every(colour => worn.some(it => it.colour === colour))
      );
    });
  });

  it('looks differ, hold the kept pieces, and are never missing without a word', () => {
    fc.assert(
      fc.property(
        anyGarments,
        anyConditions,
        fc.nat(5),
        (garments, day, kept) => {
          const keep = garments.slice(0, kept).map(it => it.id);
          const { looks, missing } = stylistOf(garments).suggest({
            ...day,
            keep,
          });
          expect(missing === null).toBe(looks.length > 0);
          expect(
            new Set(looks.map(it => it.itemIds.toSorted().join())).size,
          ).toBe(looks.length);
          for (const { itemIds } of looks) {
            expect(itemIds).toEqual(expect.arrayContaining(keep));
            expect(itemIds.length).toBeLessThanOrEqual(6);
          }
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  });
});

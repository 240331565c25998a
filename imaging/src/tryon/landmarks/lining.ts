import { best, median, spaced } from '../../maths/numbers';
import type { Side } from '../../maths/points';
import { polyline, type Profile } from '../../maths/profile';
import type { Cloth } from '../cloth/cloth';
import { dabberOf, unlikeness } from '../cloth/colours';
import { perCloth } from '../cloth/perCloth';

import type { Bodice } from './bodice';

/** In chests from the middle: where a lining may show, and where only the shell does. */
const OUT = spaced(0, 0.6, 16);
const SHELL = [-0.85, -0.7, -0.55, 0.55, 0.7, 0.85];
/** A lining is this unlike all but a few readings of the shell, and reaches past a zip. Shell before it counts against it, so that a badge is kept. */
const LINING = { unlike: 0.45, few: 4, zip: 0.1, margin: 0.05, veto: 2 };
const ROWS = 14;

function search(cloth: Cloth, bodice: Bodice, side: Side): Profile {
  const { chest, shoulder, hem } = bodice;
  const dab = dabberOf(cloth, 1);
  const levels = spaced(shoulder[side][1], hem[side] - 2, ROWS);
  const shell = levels.flatMap(y => SHELL.map(x => dab([x * chest, y])));
  const reaches = levels.map(y => {
    let votes = 0;
    const reach = best(OUT, x => {
      const seen = dab([side * x * chest, y]);
      const alike = shell.filter(one => unlikeness(one, seen) < LINING.unlike);
      return (votes += alike.length > LINING.few ? -LINING.veto : 1);
    });
    return reach > LINING.zip ? chest * (reach + LINING.margin) : 0;
  });
  const near = (at: number): number[] => reaches.slice(at && at - 1, at + 2);
  return polyline(levels.map((y, row) => [y, median(near(row))]));
}

/** How far out the back's lining shows on one side of a front that lay open, by level. */
export const findLining = perCloth(search);

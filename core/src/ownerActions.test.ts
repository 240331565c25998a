import fc from 'fast-check';
import { expect, it } from 'vitest';

import { memoryAccount } from '../test/memoryAccount';
import { belongings } from '../test/owner/belongings';
import { wears } from '../test/owner/wears';

import { addDays } from './basics/dates';

const AREAS = [wears, belongings];
const ACTIONS = Object.assign({}, ...AREAS.map(area => area.actions));

const step = fc.record({
  action: fc.constantFrom('nextDay', 'undoLater', ...Object.keys(ACTIONS)),
  choices: fc.array(fc.nat(59), { minLength: 12, maxLength: 12 }),
  /** How many edits the acting phone has yet to hear of. */
  behind: fc.constantFrom(0, 0, 0, 0, 1, 3),
  undone: fc.constantFrom(false, false, true),
});

function play(steps) {
  const home = memoryAccount();
  AREAS.forEach(area => area.furnish(home));
  const copies = [home.replica];
  const undos = [];
  const shown = () => AREAS.map(area => area.shown(home.replica, home.today));

  function save(changes = []) {
    if (changes.length === 0) return;
    home.save(...changes);
    copies.push(home.replica);
    AREAS.forEach(area => area.check(home));
  }

  function act({ action, choices, behind, undone }) {
    const records = copies.at(-1 - behind) ?? home.replica;
    let turn = 0;
    const pick = options =>
      options[choices[turn++ % choices.length] % options.length];
    const before = shown();
    const { changes, undo } =
      ACTIONS[action]({ records, today: home.today, pick }) ?? {};
    save(changes);
    if (!undo) return;
    if (!undone) return undos.push(undo);
    save(undo);
    if (behind === 0) expect(shown()).toEqual(before);
  }

  for (const each of steps) {
    if (each.action === 'nextDay') home.today = addDays(home.today, 1);
    else if (each.action === 'undoLater') save(undos.pop());
    else act(each);
  }
}

it('keeps the records in agreement through random owner actions, undo included', () => {
  fc.assert(fc.property(fc.array(step, { maxLength: 80, size: 'max' }), play), {
    seed: Number(process.env.SEED ?? 1),
    numRuns: Number(process.env.RUNS ?? 100),
    unbiased: true,
  });
});

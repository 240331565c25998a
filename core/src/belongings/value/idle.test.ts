import { describe, expect, it } from 'vitest';

import {
  itemNamed,
  movableTimeZone,
  noonOn,
  TODAY,
} from '../../../test/belongings';
import { addDays } from '../../basics/dates';
import { STATUSES } from '../../schemas';

import { daysUnused, isIdle } from '.';

const rule = { today: TODAY, idleDays: 90 };
const usedOn = (day: string) => itemNamed('Tent', { lastUsedAt: noonOn(day) });
const moveTo = movableTimeZone();

describe('idle', () => {
  it('is more than idleDays since the last use', () => {
    expect(isIdle(usedOn('2026-10-09'), rule)).toBe(false);
    expect(isIdle(usedOn('2026-10-08'), rule)).toBe(true);
  });

  it('counts local days', () => {
    const item = itemNamed('Tent', { lastUsedAt: '2026-10-08T22:30:00.000Z' });
    moveTo('Europe/Paris');
    expect(isIdle(item, rule)).toBe(false);
    moveTo('Pacific/Honolulu');
    expect(isIdle(item, rule)).toBe(true);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'agrees with the days counted, however the time was written, in %s',
    zone => {
      moveTo(zone);
      for (let ago = 86; ago < 96; ago++) {
        for (const time of ['00:00:00+23:59', '23:59:59-23:59']) {
          const lastUsedAt = `${addDays(TODAY, -ago)}T${time}`;
          const item = itemNamed('Tent', { lastUsedAt });
          expect(isIdle(item, rule)).toBe(daysUnused(item, TODAY) > 90);
        }
      }
    },
  );

  it('counts from the day an unused item was added', () => {
    const old = itemNamed('Tent', { createdAt: noonOn('2026-01-01') });
    expect(isIdle(old, rule)).toBe(true);
    expect(isIdle(itemNamed('Tent'), rule)).toBe(false);
  });

  it('applies to active items only', () => {
    const idle = STATUSES.filter(status =>
      isIdle({ ...usedOn('2020-01-01'), status }, rule),
    );
    expect(idle).toEqual(['active']);
  });

  it('leaves out kinds whose use nobody logs, until the owner does', () => {
    const createdAt = noonOn('2020-01-01');
    expect(isIdle(itemNamed('Fridge', { createdAt }), rule)).toBe(false);
    expect(
      isIdle(itemNamed('Big Bertha', { createdAt, kindId: 'sofa' }), rule),
    ).toBe(false);
    expect(
      isIdle(itemNamed('Desk lamp', { lastUsedAt: createdAt }), rule),
    ).toBe(true);
  });

  it('leaves out categories whose use is not tracked', () => {
    expect(isIdle(usedOn('2020-01-01'), rule, { trackUse: false })).toBe(false);
  });
});

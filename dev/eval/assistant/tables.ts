import { keyBy, sortBy } from 'es-toolkit/array';

import type { Evidence } from '@almirah/core/assistant';
import { formatDay } from '@almirah/core/basics/dates';
import { formatMoney } from '@almirah/core/basics/money';
import { adviceFacts, adviseOn } from '@almirah/core/belongings/advice';
import { groupItems } from '@almirah/core/belongings/browse';
import { dashboardFigures } from '@almirah/core/belongings/dashboard';
import { reminderTitle, standingOf } from '@almirah/core/belongings/reminders';
import { ownershipCost, upkeepOf } from '@almirah/core/belongings/value';
import { traitsOf } from '@almirah/core/catalogue';
import { isOwned, type Item } from '@almirah/core/schemas';
import {
  closetInsights,
  closetOf,
  costPerWear,
} from '@almirah/core/wardrobe/closet';
import { slotOf } from '@almirah/core/wardrobe/pieces';
import { daysWorn } from '@almirah/core/wardrobe/stylist';

type Row = Record<string, string | number | boolean | null | undefined>;

function table(title: string, rows: Row[]): string {
  const cell = (value: Row[string]): string =>
    value === true ? 'yes' : value === false ? '' : `${value ?? ''}`;
  const lines = [
    Object.keys(rows[0] ?? {}),
    ...rows.map(row => Object.values(row).map(cell)),
  ];
  return [`## ${title}`, ...lines.map(line => line.join(' | '))].join('\n');
}

function money(
  minor: number | null | undefined,
  currency = 'USD',
): string | null {
  return minor == null ? null : formatMoney(minor, currency, 'en-US');
}

function recordOf(item: Item, { home }: Evidence): Row {
  return {
    name: item.name,
    category: home.categories[item.categoryId]?.name,
    room: home.rooms[item.roomId ?? '']?.name,
    place: item.place,
    quantity: item.quantity,
    status: item.status,
    condition: item.condition,
    brand: item.brand,
    model: item.model,
    serial: item.serial,
    barcode: item.barcode,
    bought: item.purchaseDate,
    paid: money(item.purchasePriceMinor, item.currency),
    'warranty ends': item.warrantyEnd,
    'lent to': item.lentTo,
    'due back': item.lentUntil,
    'gone on': item.disposedOn,
    'sold for': money(item.soldPriceMinor, item.currency),
    sentimental: item.sentimental,
    photo: item.photoKeys.length > 0,
    receipt: item.papers.length > 0,
    'policy note': item.insuranceNote,
    'maintenance note': item.maintenanceNote,
    'resale note': item.resaleNote,
    story: item.story,
  };
}

function figuresOf(item: Item, evidence: Evidence): Row {
  const { home, locale, maintenanceEntries, daysUsed } = evidence;
  const jobs = maintenanceEntries.filter(({ itemId }) => itemId === item.id);
  const facts = adviceFacts(item, home, locale, {
    upkeepMinor: upkeepOf(jobs),
  });
  const cost = ownershipCost(
    isOwned(item) ? { ...item, resaleValueMinor: facts.resaleMinor } : item,
    jobs,
  );
  return {
    name: item.name,
    value: money(facts.valueMinor, item.currency),
    resale: money(facts.resaleMinor, item.currency),
    replacement: money(facts.replacementMinor, item.currency),
    'cost to own': money(cost?.totalMinor, item.currency),
    'life, years': item.lifeYears,
    'years left': facts.yearsLeft?.toFixed(1),
    uses: item.useCount,
    'last used': daysUsed(item.id).at(-1),
    'cost per use':
      item.useCount > 0 && money(costPerWear(item), item.currency),
    'idle, days': facts.idle && facts.daysUnused,
    advice: adviseOn(facts).verdict,
  };
}

/** A home's records and its screens' figures, none of them by way of the assistant. */
export function tablesOf(evidence: Evidence): string {
  const { items, home, marksOf, daysUsed, outfits } = evidence;
  const byId = keyBy(items, item => item.id);
  const nameOf = (id: string | null): string | undefined =>
    byId[id ?? '']?.name;
  const names = (some: readonly Item[]): string =>
    some.map(item => item.name).join(', ');
  const owned = items.filter(isOwned);
  const closet = closetOf(items);
  const dashboard = dashboardFigures(items, marksOf, home);
  const insights = closetInsights(closet, {
    ...home,
    values: home.value.values,
    useDays: Object.fromEntries(closet.map(({ id }) => [id, daysUsed(id)])),
  });

  return [
    `Today is ${formatDay(home.today, 'longDate')} ${home.today.slice(0, 4)}. Totals are in ${home.currency}, and leave out other currencies and what is sold or donated. Idle means unused for over ${home.idleDays} days. An amount is for the whole quantity.`,
    table(
      'Items',
      items.map(item => recordOf(item, evidence)),
    ),
    table(
      'Figures on each item’s page',
      owned.map(item => figuresOf(item, evidence)),
    ),
    table(
      'Garments',
      closet.map(garment => {
        const { type, colour, pattern, fabric, season, formality } =
          traitsOf(garment);
        const { name, clothing } = garment;
        return {
          name,
          tab: slotOf(garment),
          type,
          colour,
          pattern,
          fabric,
          season,
          formality,
          'in the laundry': clothing.inLaundry,
        };
      }),
    ),
    table('Dashboard', [
      {
        owned: home.value.owned,
        value: money(home.value.totalMinor),
        paid: money(home.value.purchaseMinor),
        idle: dashboard.idleCount,
        'most used': names(dashboard.mostUsed),
      },
    ]),
    ...(['category', 'room', 'status'] as const).map(grouping =>
      table(
        `By ${grouping}`,
        groupItems(owned, grouping, home).map(({ title, subtotal }) => ({
          [grouping]: title,
          items: subtotal.count,
          value: money(subtotal.totalMinor),
        })),
      ),
    ),
    table(
      'By month',
      dashboard.months.map(({ month, valueMinor, spentMinor }) => ({
        month,
        'value at its end': money(valueMinor),
        spent: money(spentMinor),
      })),
    ),
    table('Wardrobe insights', [
      {
        garments: closet.length,
        value: money(insights.worthMinor),
        paid: money(insights.paidMinor),
        'average cost per wear': money(insights.averageWearMinor),
        'best value': names(insights.bestValue),
        'worst value': names(insights.worstValue),
        'never worn': names(insights.neverWorn),
      },
    ]),
    table(
      'Saved outfits',
      outfits.map(({ name, occasion, itemIds }) => ({
        name,
        occasion,
        pieces: itemIds.map(nameOf).join(', '),
        'days worn': daysWorn(itemIds, daysUsed).join(' '),
      })),
    ),
    table(
      'Planned in the calendar',
      evidence.calendarEntries
        .filter(({ state }) => state === 'planned')
        .map(({ date, outfitId }) => ({
          date,
          outfit: outfits.find(({ id }) => id === outfitId)?.name,
        })),
    ),
    table(
      'Days that each garment was worn',
      closet.map(({ id, name }) => ({ name, days: daysUsed(id).join(' ') })),
    ),
    table(
      'Maintenance',
      evidence.maintenanceEntries.map(
        ({ itemId, date, note, amountMinor }) => ({
          item: nameOf(itemId),
          date,
          note,
          cost: money(amountMinor),
        }),
      ),
    ),
    table(
      'Reminders',
      sortBy(evidence.reminders, ['dueDate']).map(reminder => ({
        item: nameOf(reminder.itemId),
        due: reminder.dueDate,
        title: reminderTitle(reminder, byId, home.today),
        standing: standingOf(reminder, byId, home.today),
      })),
    ),
    ...evidence.lists.map(({ type, title, date, recipient, policy, entries }) =>
      table(
        [
          `List (${type}): ${title}`,
          date,
          recipient,
          policy?.insurer,
          policy?.number,
        ]
          .filter(Boolean)
          .join(', '),
        entries.map(({ itemId, boxLabel, packed }) => ({
          item: nameOf(itemId),
          box: boxLabel,
          packed,
        })),
      ),
    ),
  ].join('\n\n');
}

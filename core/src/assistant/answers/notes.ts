import { capitalise } from '../../basics/text';
import { STATUS_LABELS } from '../../belongings/browse';
import { isOwned, type Item } from '../../schemas';
import type { Context } from '../evidence';
import type { Note } from '../finding';
import type { Field, MoneyField } from '../query';
import { FACTS } from '../things/facts';
import { AMOUNTS, isMoney } from '../things/figures';
import { joined } from '../wording';

/** What stands under an amount, and the field that explains it. */
const MONEY: Record<MoneyField, [label: string | null, explainedBy?: Field]> = {
  value: [null],
  book: ['book value', 'bought'],
  paid: ['paid', 'bought'],
  resale: ['resale'],
  replacement: ['to replace'],
  loss: ['lost', 'paid'],
  soldFor: ['sold for', 'status'],
  upkeep: ['maintenance', 'upkeep'],
  ownership: ['to own', 'paid'],
  perUse: ['a time', 'uses'],
};

/** "Last worn on 5 Jan 2027". */
function captionFor(field: Field, item: Item, context: Context): string {
  return capitalise(
    FACTS[field](item, context).replace(/^(is|was|has been|has had|has) /, ''),
  );
}

/** "Garage · Top shelf · Stored". */
function whereabouts(item: Item, context: Context): string {
  const { home, boxes } = context;
  if (!isOwned(item) || item.status === 'lent')
    return captionFor('status', item, context);
  const parts = [
    home.rooms[item.roomId ?? '']?.name,
    item.place,
    boxes.get(item.id),
    item.status !== 'active' && STATUS_LABELS[item.status],
  ];
  return joined(parts, ' · ') || 'No room recorded';
}

/** A row shows the fields that were asked for, or else its place and value. */
export function noteShowing(
  fields: readonly Field[],
  context: Context,
): (item: Item) => Note {
  const money = fields.find(isMoney);
  const [amountLabel, explainedBy] = MONEY[money ?? 'value'];
  const others = fields.filter(field => field !== money);
  const captioned = others.length > 0 ? others : [explainedBy ?? 'where'];
  const outlasts = money && money !== 'book' && money !== 'resale';
  return item => ({
    caption: joined(
      captioned.map(field =>
        field === 'where'
          ? whereabouts(item, context)
          : captionFor(field, item, context),
      ),
      ' · ',
    ),
    amountMinor:
      isOwned(item) || outlasts
        ? AMOUNTS[money ?? 'value'](item, context)
        : null,
    amountLabel,
  });
}

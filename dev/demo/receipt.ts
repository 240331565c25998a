import sharp from 'sharp';

import { formatDay } from '@almirah/core/basics/dates';
import { formatMoney } from '@almirah/core/basics/money';
import type { Item } from '@almirah/core/schemas';

/** A till receipt for the item, as if photographed on a table. */
export function receiptPicture(item: Item): Promise<Buffer> {
  const paid = formatMoney(item.purchasePriceMinor!, item.currency, 'en-US');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 300 400" font-family="monospace" font-size="12" fill="#333">
    <rect width="300" height="400" fill="#c9a578"/>
    <path d="M40 24h220v344${'l-5 6-5-6'.repeat(22)}z" fill="#fdfcf8"/>
    <text x="150" y="68" text-anchor="middle" font-size="17" font-weight="bold">EXAMPLE STORES</text>
    <text x="150" y="92" text-anchor="middle">${formatDay(item.purchaseDate!)}</text>
    <path d="M56 116h188M56 200h188" stroke="#333" stroke-dasharray="4 3"/>
    <text x="56" y="152">${item.quantity} × ${item.name}</text>
    <text x="244" y="174" text-anchor="end">${paid}</text>
    <text x="56" y="232" font-weight="bold">TOTAL</text>
    <text x="244" y="232" text-anchor="end" font-weight="bold">${paid}</text>
    <path d="M76 305h148" stroke="#333" stroke-width="44" stroke-dasharray="2 2 5 2 1 3 3 1 1 2"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

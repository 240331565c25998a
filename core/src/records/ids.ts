import { v4 } from 'uuid';

import { type Day, dayNumber, startOfMonth } from '../basics/dates';

export function newId(): string {
  return v4();
}

/** Each purpose has its own range of tags, wider than any day number. */
const USE = 0x1000_0000;
const MONTH = 0x2000_0000;
const WARRANTY = 0x3000_0000;
const LOAN = 0x4000_0000;
const FIRST_ESTIMATE = 0x5000_0000;

function mix(hex: string, tag: number, oddMultiplier: number): string {
  const word = parseInt(hex, 16) ^ Math.imul(tag, oddMultiplier);
  return (word >>> 0).toString(16).padStart(8, '0');
}

/**
 * A version 8 UUID that every phone derives alike from an item and a tag. The
 * item's id supplies the randomness, so it needs no hash: SHA-1 for each item
 * of a month's points is too slow without a JIT. Stored ids depend on it.
 */
function derive(itemId: string, tag: number): string {
  const hex = itemId.replace(/-/g, '');
  const first = mix(hex.slice(0, 8), tag, 0x9e3779b1);
  const second = mix(hex.slice(8, 16), tag, 0x85ebca77);
  const third = mix(hex.slice(16, 24), tag, 0xc2b2ae3d);
  const fourth = mix(hex.slice(24), tag, 0x27d4eb2f);
  return [
    first,
    second.slice(0, 4),
    `8${second.slice(5)}`,
    `8${third.slice(1, 4)}`,
    third.slice(4) + fourth,
  ].join('-');
}

export function usageEventId(itemId: string, day: Day): string {
  return derive(itemId, USE + dayNumber(day));
}

export function monthlyPointId(itemId: string, day: Day): string {
  return derive(itemId, MONTH + dayNumber(startOfMonth(day)));
}

export function warrantyReminderId(itemId: string): string {
  return derive(itemId, WARRANTY);
}

export function loanReminderId(itemId: string): string {
  return derive(itemId, LOAN);
}

/** The point of an estimate that was accepted because the item had no value. */
export function firstEstimateId(itemId: string): string {
  return derive(itemId, FIRST_ESTIMATE);
}

/** The point that an edit of an item's value writes, on phone and server. */
export function valueEditPointId(itemId: string, editId: string): string {
  return derive(itemId, parseInt(editId.slice(-8), 16) | 0x8000_0000);
}

import type { Market } from '../../core/src/records/estimate/resale';

type RuleOfThumb = readonly [
  start: number,
  yearly: number,
  levelsOffAt: number,
  spread: number,
];

/** Model-labelled. Fitting starts from these, and a market with no listings keeps its own. */
export const RULES_OF_THUMB: Record<Market, RuleOfThumb> = {
  iphone: [0.85, 0.78, 9, 1.5],
  phone: [0.7, 0.72, 7, 1.8],
  computer: [0.78, 0.8, 9, 1.8],
  electronics: [0.72, 0.85, 10, 1.8],
  'camera-and-hi-fi': [0.7, 0.91, 10, 1.8],
  appliance: [0.62, 0.88, 12, 1.9],
  furniture: [0.58, 0.9, 10, 1.9],
  houseware: [0.5, 0.88, 8, 2],
  tool: [0.7, 0.92, 10, 1.8],
  bicycle: [0.72, 0.92, 12, 1.7],
  'sports-gear': [0.62, 0.89, 10, 1.9],
  vehicle: [0.88, 0.88, 18, 1.7],
  instrument: [0.75, 1, 0, 1.7],
  clothing: [0.45, 0.8, 5, 2],
  'designer-bag': [0.7, 0.99, 15, 1.4],
  // Reported to sell for up to 250% of its shop price, which is too much to promise.
  birkin: [1.1, 1, 0, 2],
  jewellery: [0.45, 0.97, 8, 2],
  'fine-watch': [0.85, 1.02, 30, 1.7],
  'precious-metal': [0.95, 1, 0, 1.3],
  book: [0.45, 0.85, 4, 2],
  toy: [0.55, 0.87, 6, 2],
  'building-set': [0.6, 1, 0, 2],
  'sealed-set': [0.9, 1.08, 16, 1.8],
  collectible: [0.7, 1.02, 30, 2.5],
  personal: [0.35, 0.8, 8, 2.5],
  other: [0.65, 0.9, 10, 2],
};

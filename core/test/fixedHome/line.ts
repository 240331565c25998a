import type { CategoryKind, Fields } from '../../src/schemas';

export interface More extends Fields<'items'> {
  /** How many uses, the last so many days ago, and so many days apart. */
  used?: [count: number, ago: number, every: number];
}

export type Line = [
  name: string,
  room: string | null,
  dollars: number | null,
  bought: string | null,
  more?: More,
];

const key = '00000000-0000-4000-8000-000000000001';
export const photo = { photoKeys: [key] };
export const receipt = {
  papers: [{ key, name: 'Receipt', type: 'photo' as const }],
};

export type Things = Partial<Record<CategoryKind, Line[]>>;

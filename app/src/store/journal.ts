import { z } from 'zod';

import { addDays, type Day } from '@almirah/core/basics/dates';
import { newId } from '@almirah/core/records';
import { type Edit, MAX_JOURNAL_LENGTH } from '@almirah/core/schemas';

import { readStored, type Shelf } from './shelf';

/** Older than any backup that is likely to be restored. */
const KEPT_DAYS = 90;
/** A part is written whole each time that it grows, so it stays short. */
const PART_LENGTH = 50_000;
const HEAD = 'head';

/** Edits with none left out, from a cursor on, each with the cursor after it. */
export interface Stretch {
  since: string;
  /** The phone has all that reached the server by this time, without the edits. */
  seenAt?: string;
  entries: { cursor: string; edit: Edit }[];
}

const headSchema = z.object({
  end: z.string(),
  parts: z.array(
    z.object({
      name: z.string(),
      since: z.string(),
      seenAt: z.string().optional(),
      day: z.string(),
      length: z.int(),
    }),
  ),
});
type Head = z.infer<typeof headSchema>;

/**
 * The account's recent edits as the server applied them, whoever made them.
 * Only a restore needs them, so they are not read at launch.
 */
export interface Journal {
  end(): Promise<string | undefined>;
  /** All that follows the last damaged part. */
  read(): Promise<Stretch | undefined>;
  /** A stretch that does not begin at the journal's end replaces it. */
  write(stretch: Stretch, today: Day): Promise<void>;
}

export function endOf({ since, entries }: Stretch): string {
  return entries.at(-1)?.cursor ?? since;
}

function newest(parts: Head['parts'], today: Day): Head['parts'] {
  let length = 0;
  let first = parts.length;
  for (const part of [...parts].reverse()) {
    length += part.length;
    if (length > MAX_JOURNAL_LENGTH || addDays(part.day, KEPT_DAYS) < today)
      break;
    first--;
  }
  return parts.slice(first);
}

export function createJournal(shelf: Shelf): Journal {
  let stored: Head | undefined;

  async function readHead(): Promise<Head | undefined> {
    return (stored ??= readStored(headSchema, await shelf.read(HEAD)));
  }

  return {
    end: async () => (await readHead())?.end,

    async read() {
      const head = await readHead();
      let stretch: Stretch | undefined = head && {
        since: head.end,
        entries: [],
      };
      for (const { name, since, seenAt, length } of [
        ...(head?.parts ?? []),
      ].reverse()) {
        const text = (await shelf.read(name)) ?? '';
        const entries = readStored(z.array(z.any()), `[${text.slice(1)}]`);
        if (!entries || text.length !== length) break;
        stretch = { since, seenAt, entries: entries.concat(stretch?.entries) };
      }
      return stretch;
    },

    async write(stretch, today) {
      const head = await readHead();
      const parts = head?.end === stretch.since ? [...head.parts] : [];
      const texts: Record<string, string> = {};

      const added = stretch.entries
        .map(one => `,${JSON.stringify(one)}`)
        .join('');
      if (added || !parts.length) {
        const last = parts.at(-1);
        const isOpen = last?.day === today && last.length < PART_LENGTH;
        const { since, seenAt } = stretch;
        const part = (isOpen && parts.pop()) || {
          name: newId(),
          since,
          seenAt,
          day: today,
          length: 0,
        };
        texts[part.name] = ((await shelf.read(part.name)) ?? '') + added;
        parts.push({ ...part, length: part.length + added.length });
      }

      const next = { end: endOf(stretch), parts: newest(parts, today) };
      const dropped = [...(head?.parts ?? []), ...parts]
        .map(({ name }) => name)
        .filter(name => !next.parts.some(part => part.name === name));
      if (next.end === head?.end && !dropped.length) return;
      await shelf.write({ ...texts, [HEAD]: JSON.stringify(next) });
      stored = next;
      if (dropped.length) await shelf.remove(dropped);
    },
  };
}

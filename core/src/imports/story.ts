import { itemSchema } from '../schemas';

import { cut } from './cells/texts';

export const MAX_STORY_LENGTH =
  itemSchema.shape.story.unwrap().maxLength ?? Infinity;

/** The "Heading: " that a note starts with, or nothing for other text. */
export function headingOf(line: string): string {
  return /^[^:]{1,60}: /.exec(line)?.[0] ?? '';
}

/** A story with notes under it. Each takes the place of an older one with its heading. */
export function withNotes(story: string, notes: readonly string[]): string {
  const lines = story.split('\n');
  const added: string[] = [];
  for (const note of notes) {
    if (lines.includes(note)) continue;
    const heading = headingOf(note);
    const older = lines.findIndex(
      line => heading && line.startsWith(heading) && !notes.includes(line),
    );
    if (older < 0) added.push(note);
    else lines[older] = note;
  }
  return paragraphs(lines.join('\n'), added.join('\n'));
}

export function paragraphs(...texts: (string | null | undefined)[]): string {
  return cut(texts.filter(Boolean).join('\n\n'), MAX_STORY_LENGTH).trim();
}

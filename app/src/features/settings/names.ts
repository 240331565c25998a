import { fold } from '@almirah/core/basics/text';
import { type Room, roomSchema } from '@almirah/core/schemas';

type Named = Pick<Room, 'id' | 'name'>;

/** What is wrong with a name for a room or a category, if anything. */
export function nameError(
  name: string,
  rows: readonly Named[],
  original: Named | undefined,
): string | undefined {
  const { data, error } = roomSchema.shape.name.safeParse(name);
  if (error) return error.issues[0]?.message;
  // Two phones may have made the same name, and either row stays editable.
  if (data === original?.name) return undefined;
  const twin = rows.find(
    row => row.id !== original?.id && fold(row.name) === fold(data),
  );
  return twin && `You already have “${twin.name}”`;
}

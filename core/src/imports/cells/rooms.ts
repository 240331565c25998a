import { plainWords } from '../../basics/text';

const WHICH =
  'master|main|primary|guest|spare|front|back|upstairs|downstairs|first|second|third|home|garden|small|large|walk in|linen|kids|childrens|\\w+ s';
const ROOMS =
  '(\\w+ )?(bed|bath|play|sun|mud|cloak)?rooms?|kitchen|lounge|den|study|office|library|nursery|hall|hallway|entry|entryway|entrance|foyer|landing|pantry|laundry|utility|dining|closets?|attic|loft|basement|cellar|garage|workshop|shed|garden|yard|patio|porch|deck|balcony|conservatory|storage( unit)?|outdoors|outside';
const ROOM = `((${WHICH}) )?(${ROOMS})( (no )?\\d+)?`;
const ROOM_NAME = new RegExp(`^${ROOM}( (and |or )?${ROOM})?$`);

const MAX_ROOM_LENGTH = 60;

/** Whether the whole text is what a room is called: "Guest bedroom 2", "Attic/Basement". */
export function namesRoom(text: string): boolean {
  return text.length <= MAX_ROOM_LENGTH && ROOM_NAME.test(plainWords(text));
}

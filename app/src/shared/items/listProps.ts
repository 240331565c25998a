import { listContent } from '../../components';

/** What the searchable lists of items give to LongList. */
export const ITEM_LIST_PROPS = {
  contentContainerStyle: listContent,
  // Each keystroke redraws every mounted row, so few are kept off screen.
  drawDistance: 100,
  // A screenful in one layout pass, where the default takes five.
  overrideProps: { initialDrawBatchSize: 10 },
} as const;

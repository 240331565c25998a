export { FilterChips } from './FilterChips';
export { ItemChooser } from './ItemChooser';
export { ItemRow } from './ItemRow';
export { ListCaption, ListLink } from './ListCaption';
export { ITEM_LIST_PROPS } from './listProps';
export { NoMatches } from './NoMatches';
export {
  CONDITION_OPTIONS,
  CURRENCY_OPTIONS,
  SOURCE_NAMES,
  STATUS_LOOKS,
  STATUS_OPTIONS,
} from './options';
export { boxName, useBoxes } from './useBoxes';
export { useHomeOptions } from './useHomeOptions';
export { useItemActions } from './useItemActions';
export { type ItemListState, useItemList } from './useItemList';

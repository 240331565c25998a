export { ItemChooser } from './components/ItemChooser';
export { ItemRow } from './components/ItemRow';
export { useItemActions } from './hooks/useItemActions';

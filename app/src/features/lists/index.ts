import { AddToListScreen } from './screens/AddToListScreen';
import { ListDetailScreen } from './screens/ListDetailScreen';
import { ListFormScreen } from './screens/ListFormScreen';
import { ListsScreen } from './screens/ListsScreen';

export { PackingProgress } from './components/ListParts';
export { useListActions } from './hooks/useListActions';
export { useList } from './hooks/useLists';

export const listsRoutes = {
  pushed: { Lists: () => ListsScreen, ListDetail: () => ListDetailScreen },
  modals: { AddToList: () => AddToListScreen, ListForm: () => ListFormScreen },
};

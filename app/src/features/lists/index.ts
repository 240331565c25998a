import { AddToListScreen } from './screens/AddToListScreen';
import { ListDetailScreen } from './screens/ListDetailScreen';
import { ListFormScreen } from './screens/ListFormScreen';
import { ListsScreen } from './screens/ListsScreen';

export const listsRoutes = {
  pushed: { Lists: ListsScreen, ListDetail: ListDetailScreen },
  modals: { AddToList: AddToListScreen, ListForm: ListFormScreen },
};

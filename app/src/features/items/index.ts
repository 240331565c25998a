import { AddItemScreen } from './screens/AddItemScreen';
import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemFormScreen } from './screens/ItemFormScreen';
import { ItemResultsScreen } from './screens/ItemResultsScreen';
import { ItemsScreen } from './screens/ItemsScreen';
import { ScanScreen } from './screens/ScanScreen';

export const itemsRoutes = {
  tabs: { Items: () => ItemsScreen },
  pushed: {
    ItemDetail: () => ItemDetailScreen,
    ItemResults: () => ItemResultsScreen,
  },
  modals: {
    AddItem: () => AddItemScreen,
    ItemForm: () => ItemFormScreen,
    Scan: () => ScanScreen,
  },
};

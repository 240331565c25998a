import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryFormScreen } from './screens/CategoryFormScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { RoomsScreen } from './screens/RoomsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { useAppearance } from './hooks/useAppearance';

export const settingsRoutes = {
  pushed: {
    Settings: () => SettingsScreen,
    Rooms: () => RoomsScreen,
    Categories: () => CategoriesScreen,
    Privacy: () => PrivacyScreen,
  },
  modals: { CategoryForm: () => CategoryFormScreen },
};

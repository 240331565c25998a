import { ImportScreen } from './screens/ImportScreen';

export const transferRoutes = { modals: { Import: ImportScreen } };

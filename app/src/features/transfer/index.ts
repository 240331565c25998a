import { ImportScreen } from './screens/ImportScreen';

export { useExportEverything } from './hooks/useExportEverything';

export const transferRoutes = { modals: { Import: () => ImportScreen } };

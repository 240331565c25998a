import { TryOnScreen } from './screens/TryOnScreen';

export const tryOnRoutes = { modals: { TryOn: () => TryOnScreen } };

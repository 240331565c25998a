import { MoreScreen } from './screens/MoreScreen';

export const moreRoutes = { tabs: { More: () => MoreScreen } };

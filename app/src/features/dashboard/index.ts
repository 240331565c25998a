import { DashboardScreen } from './screens/DashboardScreen';
import { EstimateAllScreen } from './screens/EstimateAllScreen';

export const dashboardRoutes = {
  tabs: { Dashboard: () => DashboardScreen },
  modals: { EstimateAll: () => EstimateAllScreen },
};

import { DashboardScreen } from './screens/DashboardScreen';

export const dashboardRoutes = { tabs: { Dashboard: DashboardScreen } };

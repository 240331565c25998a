import { AddManyScreen } from './screens/AddManyScreen';

export const intakeRoutes = { modals: { AddMany: AddManyScreen } };

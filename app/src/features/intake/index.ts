import { AddManyScreen } from './screens/AddManyScreen';

export { BatchReminder } from './components/BatchReminder';
export { useIntake, useIntakeWork } from './hooks/useIntake';

export const intakeRoutes = { modals: { AddMany: AddManyScreen } };

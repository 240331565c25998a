import { AddManyScreen } from './screens/AddManyScreen';

export { BatchReminder } from './components/BatchReminder';
export { useIntake } from './hooks/useIntake';
export { useIntakeWork } from './hooks/useIntakeWork';

export const intakeRoutes = { modals: { AddMany: AddManyScreen } };

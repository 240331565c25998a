import { AddManyScreen } from './screens/AddManyScreen';

export { BatchReminder } from './components/BatchReminder';
export { CategoryPicker } from './components/CategoryPicker';
export { useIntake, useIntakeWork } from './hooks/useIntake';
export { isModelPending, rest } from './patience';

export const intakeRoutes = { modals: { AddMany: () => AddManyScreen } };

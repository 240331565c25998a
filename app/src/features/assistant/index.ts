import { AssistantScreen } from './screens/AssistantScreen';

export const assistantRoutes = { tabs: { Assistant: () => AssistantScreen } };

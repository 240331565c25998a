import { TouchUpScreen } from './screens/TouchUpScreen';

export { useTouchUps } from './hooks/useTouchUps';

export const touchUpRoutes = { fullScreen: { TouchUp: TouchUpScreen } };

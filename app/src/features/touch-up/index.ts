import { TouchUpScreen } from './screens/TouchUpScreen';

export { useLocalTouchUps } from './hooks/useLocalTouchUps';

export const touchUpRoutes = { fullScreen: { TouchUp: () => TouchUpScreen } };

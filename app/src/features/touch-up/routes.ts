import { TouchUpScreen } from './screens/TouchUpScreen';

export const touchUpRoutes = { fullScreen: { TouchUp: TouchUpScreen } };

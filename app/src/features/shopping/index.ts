import { WorthBuyingScreen } from './screens/WorthBuyingScreen';

export const shoppingRoutes = {
  modals: { WorthBuying: () => WorthBuyingScreen },
};

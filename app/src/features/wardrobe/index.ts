import { InsightsScreen } from './screens/InsightsScreen';
import { WardrobeScreen } from './screens/WardrobeScreen';

export { GarmentSection } from './components/GarmentSection';

export const wardrobeRoutes = {
  tabs: { Wardrobe: () => WardrobeScreen },
  pushed: { WardrobeInsights: () => InsightsScreen },
};

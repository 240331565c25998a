import { InsightsScreen } from './screens/InsightsScreen';
import { WardrobeScreen } from './screens/WardrobeScreen';

export const wardrobeRoutes = {
  tabs: { Wardrobe: WardrobeScreen },
  pushed: { WardrobeInsights: InsightsScreen },
};

import { OccasionsScreen } from './screens/OccasionsScreen';
import { OutfitBuilderScreen } from './screens/OutfitBuilderScreen';
import { OutfitDetailScreen } from './screens/OutfitDetailScreen';
import { SuggestionsScreen } from './screens/SuggestionsScreen';

export { OutfitChooser } from './components/OutfitChooser';
export { OutfitsView } from './components/OutfitsView';
export { TodayCard } from './components/TodayCard';
export { TodayView } from './components/TodayView';

export const outfitsRoutes = {
  pushed: {
    Occasions: () => OccasionsScreen,
    OutfitDetail: () => OutfitDetailScreen,
    Suggestions: () => SuggestionsScreen,
  },
  fullScreen: { OutfitBuilder: () => OutfitBuilderScreen },
};

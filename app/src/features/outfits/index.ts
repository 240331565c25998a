import { OutfitBuilderScreen } from './screens/OutfitBuilderScreen';
import { OutfitDetailScreen } from './screens/OutfitDetailScreen';
import { SuggestionsScreen } from './screens/SuggestionsScreen';

export { OutfitChooser } from './components/OutfitChooser';
export { OutfitsView } from './components/OutfitsView';
export { TodayView } from './components/TodayView';

export const outfitsRoutes = {
  pushed: { OutfitDetail: OutfitDetailScreen, Suggestions: SuggestionsScreen },
  fullScreen: { OutfitBuilder: OutfitBuilderScreen },
};

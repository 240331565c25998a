import { OutfitBuilderScreen } from './screens/OutfitBuilderScreen';
import { OutfitDetailScreen } from './screens/OutfitDetailScreen';
import { SuggestionsScreen } from './screens/SuggestionsScreen';

export const outfitsRoutes = {
  pushed: { OutfitDetail: OutfitDetailScreen, Suggestions: SuggestionsScreen },
  fullScreen: { OutfitBuilder: OutfitBuilderScreen },
};

import { StickerCollectionScreen } from './screens/StickerCollectionScreen';
import { StickerStudioScreen } from './screens/StickerStudioScreen';

export { ListingCard } from './components/ListingCard';
export { StickerShelf } from './components/StickerShelf';

export const stickersRoutes = {
  pushed: { StickerCollection: () => StickerCollectionScreen },
  modals: { StickerStudio: () => StickerStudioScreen },
};

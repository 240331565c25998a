import { StickerCollectionScreen } from './screens/StickerCollectionScreen';
import { StickerStudioScreen } from './screens/StickerStudioScreen';

export const stickersRoutes = {
  pushed: { StickerCollection: StickerCollectionScreen },
  modals: { StickerStudio: StickerStudioScreen },
};

import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const picturesRoutes = {
  fullScreen: { PhotoViewer: PhotoViewerScreen },
};

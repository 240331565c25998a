import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const photoViewerRoutes = {
  fullScreen: { PhotoViewer: () => PhotoViewerScreen },
};

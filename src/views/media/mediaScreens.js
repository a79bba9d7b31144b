import PhotoViewerScreen from './PhotoViewerScreen';

const mediaScreens = {PhotoViewer: PhotoViewerScreen};

export default mediaScreens;

// STUB: the media owner replaces this file.
const PhotoContent = () => null;

export default PhotoContent;

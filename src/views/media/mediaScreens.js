// STUB: the media owner replaces this file.
const mediaScreens = {};

export default mediaScreens;

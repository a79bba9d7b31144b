// STUB: the voice owner replaces this file.
const walkieScreens = {};

export default walkieScreens;

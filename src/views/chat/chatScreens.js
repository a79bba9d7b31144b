// STUB: the chat owner replaces this file.
const chatScreens = {};

export default chatScreens;

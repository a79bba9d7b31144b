// STUB: the chat owner replaces this file.
const ChatsTab = () => null;

export default ChatsTab;

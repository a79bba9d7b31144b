// STUB: the chat owner replaces this file.
const GroupTab = () => null;

export default GroupTab;

// STUB: the shell owner replaces this file.
const ChannelEmptyState = () => null;

export default ChannelEmptyState;

// STUB: the sos owner replaces this file.
const SosMessageContent = () => null;

export default SosMessageContent;

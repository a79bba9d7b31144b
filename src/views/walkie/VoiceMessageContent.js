// STUB: the voice owner replaces this file.
const VoiceMessageContent = () => null;

export default VoiceMessageContent;

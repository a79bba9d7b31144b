// STUB: the voice owner replaces this file.
const VoiceRecorderBar = () => null;

export default VoiceRecorderBar;

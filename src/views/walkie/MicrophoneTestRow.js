// STUB: the voice owner replaces this file.
const MicrophoneTestRow = () => null;

export default MicrophoneTestRow;

// STUB: the voice owner replaces this file.
const TalkingStrip = () => null;

export default TalkingStrip;

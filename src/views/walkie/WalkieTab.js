// STUB: the voice owner replaces this file.
const WalkieTab = () => null;

export default WalkieTab;

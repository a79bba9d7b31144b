// STUB: the sos owner replaces this file.
const SosOverlay = () => null;

export default SosOverlay;

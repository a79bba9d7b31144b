// STUB: the sos owner replaces this file.
const SosBanner = () => null;

export default SosBanner;

// STUB: the sos owner replaces this file.
const sosScreens = {};

export default sosScreens;

// STUB: the sos owner replaces this file.
const ShareLocationDialog = () => null;

export default ShareLocationDialog;

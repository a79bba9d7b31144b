// STUB: the media owner replaces this file.
const useTransfer = () => ({});

export default useTransfer;

// STUB: the media owner replaces this file.
const useAttachmentActions = () => ({});

export default useAttachmentActions;

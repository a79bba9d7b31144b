// STUB: the media owner replaces this file.
export const createFakeMedia = () => {
  const sharing = {
    sharedFiles: [],
    clipboardText: null,
    shareFile: async file => sharing.sharedFiles.push(file) > 0,
    copyText: text => {
      sharing.clipboardText = text;
    },
  };
  return {pickers: {}, imageResizer: {}, sharing};
};

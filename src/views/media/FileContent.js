// STUB: the media owner replaces this file.
const FileContent = () => null;

export default FileContent;

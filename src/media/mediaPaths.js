export const getMediaDirectory = files => `${files.documentDirectory}/media`;

/** The path never holds a name that another phone chose. */
export const getMediaPath = (files, mediaId) =>
  `${getMediaDirectory(files)}/${mediaId}`;

/** Holds picked files while they are prepared. It is emptied at launch. */
export const getStagingDirectory = files => `${files.cacheDirectory}/staging`;

import Clipboard from '@react-native-clipboard/clipboard';
import {saveDocuments} from '@react-native-documents/picker';
import {NativeModules} from 'react-native';
import Share from 'react-native-share';
import {createUuid} from '../utils/createUuid';
import {MINUTE_MS} from '../utils/time';
import {ignoreCancellation} from './createPickers';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotIntent} = NativeModules;

// Another app reads a shared file at a time of its own choosing.
const OUTGOING_LIFETIME_MS = 30 * MINUTE_MS;

const removePathSyntax = name => name.replace(/^\.*$|\//g, '_');

/** The `sharing` service. */
export const createSharing = ({clock, files, random}) => {
  // res/xml/outgoing_file_paths.xml names this directory.
  const outgoingDirectory = `${files.cacheDirectory}/outgoing`;

  const deleteInBackground = path =>
    files.deletePath(path).catch(reportUncaughtError);

  /** Returns the path of a temporary copy that has the file's display name. */
  const createOutgoingCopy = async ({path, name}) => {
    const uuid = createUuid(random);
    const directory = `${outgoingDirectory}/${uuid}`;
    const namedPath = `${directory}/${removePathSyntax(name)}`;
    await files.createDirectory(directory);
    clock.startTimer(OUTGOING_LIFETIME_MS, () => deleteInBackground(directory));
    // copyFile parses its target as a URI, which would cut a name at # or ?.
    await files.copyFile(path, `${directory}/${uuid}`);
    await files.moveFile(`${directory}/${uuid}`, namedPath);
    return namedPath;
  };

  deleteInBackground(outgoingDirectory);

  return {
    copyText: text => Clipboard.setString(text),

    shareFile: async file => {
      const {success} = await Share.open({
        url: files.getUri(await createOutgoingCopy(file)),
        type: file.mimeType,
        failOnCancel: false,
      });
      return success;
    },

    openFile: async file => {
      const path = await createOutgoingCopy(file);
      await EarshotIntent.viewFile(path, file.mimeType);
      return true;
    },

    saveFile: async ({path, name, mimeType}) => {
      const results = await saveDocuments({
        sourceUris: [files.getUri(path)],
        fileName: name,
        mimeType,
      }).catch(ignoreCancellation);
      if (results?.[0].error) {
        throw new Error(`The file was not saved: ${results[0].error}`);
      }
      return results !== null;
    },
  };
};

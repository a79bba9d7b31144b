import {createCipheriv} from 'node:crypto';

import {MAX_FILE_BYTES} from '../../../src/media/mediaLimits';
import {sendPickedFile} from '../../../src/redux/mediaThunks';
import {areBytesEqual} from '../../../src/utils/bytes';
import {
  COUNT_SCHEMA,
  PHONE_NAME_SCHEMA,
  RECIPIENT_NAME_SCHEMA,
} from '../fieldSchemas';
import {trackDelivery} from '../trackDelivery';

// A key stream is repeatable for a seed, and far quicker than `random`.
const createFileBytes = (random, sizeBytes) =>
  createCipheriv(
    'aes-128-ctr',
    random.getBytes(16),
    random.getBytes(16),
  ).update(new Uint8Array(sizeBytes));

const watchCompletionTimes = simulation => {
  const timesMs = new Map();
  simulation.watchRuntimes(({name, runtime}) =>
    runtime.context.transfers.on('downloadCompleted', ({id}) =>
      timesMs.set(`${name}/${id}`, simulation.getNowMs()),
    ),
  );
  return ({name}, {id}) => timesMs.get(`${name}/${id}`);
};

export default {
  fields: {
    phoneName: PHONE_NAME_SCHEMA,
    recipientName: RECIPIENT_NAME_SCHEMA,
    sizeBytes: COUNT_SCHEMA,
  },
  startAction: action => {
    const {simulation, phone, event} = action;
    const {files, random} = phone.fakes;
    const sizeBytes = Math.min(event.sizeBytes, MAX_FILE_BYTES + 1);
    const bytes = createFileBytes(random, sizeBytes);
    const getCompletionTimeMs = watchCompletionTimes(simulation);

    const submitMessage = async conversationId => {
      const path = `${files.cacheDirectory}/sample.bin`;
      await files.writeBytes(path, bytes, 0);
      const mimeType = 'application/octet-stream';
      const file = {path, name: 'sample.bin', mimeType, sizeBytes};
      return phone.dispatch(sendPickedFile(conversationId, file));
    };
    const getArrivalMs = (receiver, copy) => {
      const content = receiver.fakes.files.contents.get(copy.mediaPath);
      return content && areBytesEqual(content, bytes)
        ? getCompletionTimeMs(receiver, copy)
        : null;
    };
    return trackDelivery(action, submitMessage, getArrivalMs);
  },
};

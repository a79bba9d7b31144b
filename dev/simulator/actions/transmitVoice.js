// STUB: the voice owner replaces this file.
import {
  PHONE_NAME_SCHEMA,
  POSITIVE_SCHEMA,
  RECIPIENT_NAME_SCHEMA,
} from '../fieldSchemas';

export default {
  fields: {
    phoneName: PHONE_NAME_SCHEMA,
    recipientName: RECIPIENT_NAME_SCHEMA,
    durationMs: POSITIVE_SCHEMA,
  },
  startAction: () => {},
};
